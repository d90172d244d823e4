import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import type { Guidance } from '../../domain/navigation/navigationStatus';
import { useClimbCommand } from '../../hooks/climb/useClimbCommand';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { ChangeRouteSheet } from './ChangeRouteSheet';

interface RouteActionsProps {
  guidance: Guidance | null;
  onRouteChanged(): void;
}

export function RouteActions({ guidance, onRouteChanged }: RouteActionsProps) {
  const { t } = useTranslation();
  const runCommand = useClimbCommand();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;
  const directionCommand = guidance?.turnedBack ? 'undoTurnBack' : 'turnBack';

  return (
    <View style={styles.actions}>
      <ButtonRow>
        {guidance && (guidance.canTurnBack || guidance.turnedBack) && (
          <Button
            {...buttonProps}
            icon={guidance.turnedBack ? undefined : ArrowUUpLeftIcon}
            label={t(`climb.details.${directionCommand}`)}
            onPress={() => runCommand(directionCommand, { onSuccess: onRouteChanged })}
          />
        )}
        <Button
          {...buttonProps}
          label={t(guidance ? 'climb.details.changeRoute' : 'climb.details.chooseRoute')}
          onPress={() => setIsPickerOpen(true)}
        />
      </ButtonRow>
      {isPickerOpen && (
        <ChangeRouteSheet
          hasRoute={guidance !== null}
          onChanged={onRouteChanged}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
  button: { minHeight: sizes.climbTarget, paddingHorizontal: spacing.md },
});
