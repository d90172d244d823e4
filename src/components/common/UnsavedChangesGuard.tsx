import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../lib/toast/showToast';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Saves without navigating. Resolves to false when the input is invalid, to stay on the screen. */
  onSave(): Promise<boolean>;
}

/** Asks before the back button, gesture or key leaves an editor that has unsaved input. */
export function UnsavedChangesGuard({ hasChanges, onSave }: UnsavedChangesGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  const closeSheet = () => setBlockedAction(null);

  function leaveScreen() {
    closeSheet();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function saveAndLeave() {
    closeSheet();
    onSave().then((isSaved) => isSaved && leaveScreen(), showErrorToast);
  }

  const buttons = (
    <>
      <Button label={t('common.save')} onPress={saveAndLeave} />
      <Button variant="secondary" label={t('common.unsaved.keepEditing')} onPress={closeSheet} />
      <Button variant="dangerText" label={t('common.unsaved.discard')} onPress={leaveScreen} />
    </>
  );
  return (
    <Sheet
      isOpen={blockedAction !== null}
      title={t('common.unsaved.title')}
      onClose={closeSheet}
      footer={buttons}
    >
      <AppText tone="secondary">{t('common.unsaved.message')}</AppText>
    </Sheet>
  );
}
