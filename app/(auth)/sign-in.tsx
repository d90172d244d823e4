import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CodeStep } from '../../src/components/auth/CodeStep';
import { DisplayNameForm } from '../../src/components/auth/DisplayNameForm';
import { EmailStep } from '../../src/components/auth/EmailStep';
import { SignInHeader } from '../../src/components/auth/SignInHeader';
import { StepHeading } from '../../src/components/auth/StepHeading';
import { Button } from '../../src/components/common/Button';
import { Screen } from '../../src/components/common/Screen';
import type { User } from '../../src/domain/user/user';
import { useGoBack } from '../../src/hooks/useGoBack';
import { useSession } from '../../src/hooks/useSession';

/** Returns to the screen that opened it, or goes to the Map tab with `?destination=map`. */
export default function SignInScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const opensMap = useLocalSearchParams<{ destination?: string }>().destination === 'map';
  const { user } = useSession();
  const [step, setStep] = useState<'email' | 'code' | 'name'>('email');
  const [email, setEmail] = useState(user?.email ?? '');

  const leaveScreen = () => (opensMap ? router.dismissTo('/') : goBack());
  const completeSignIn = ({ displayName }: User) => (displayName ? leaveScreen() : setStep('name'));

  function showCodeStep(recipientEmail: string) {
    setEmail(recipientEmail);
    setStep('code');
  }

  return (
    <Screen isFullBleed contentStyle={styles.content}>
      <SignInHeader />
      {step === 'email' && (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} onSignedIn={completeSignIn} />
      )}
      {step === 'code' && (
        <>
          <CodeStep email={email} onSignedIn={completeSignIn} />
          <Button
            variant="text"
            label={t('auth.code.changeEmail')}
            onPress={() => setStep('email')}
          />
        </>
      )}
      {step === 'name' && user && (
        <>
          <StepHeading title={t('auth.name.title')} message={t('auth.name.message')} />
          <DisplayNameForm user={user} submitLabel={t('auth.name.submit')} onSaved={leaveScreen} />
        </>
      )}
      {step !== 'name' && (
        <Button
          variant="text"
          label={t(opensMap ? 'auth.skip' : 'auth.notNow')}
          onPress={leaveScreen}
          style={styles.skip}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  skip: { marginTop: 'auto' },
});
