import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { memo } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PartyFields, PartyFormValues } from '../../lib/plans/planFormSchemas';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

interface MemberFieldsProps {
  control: Control<PartyFormValues, unknown, PartyFields>;
  index: number;
  onRemove(index: number): void;
}

export const MemberFields = memo(function MemberFields({
  control,
  index,
  onRemove,
}: MemberFieldsProps) {
  const { t } = useTranslation();
  const isLeader = index === 0;
  const heading = isLeader ? t('plan.party.leader') : t('plan.party.member', { number: index + 1 });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {heading}
        </AppText>
        <IconButton
          icon={TrashIcon}
          tone="secondary"
          label={t('plan.party.removeMember', { member: heading })}
          onPress={() => onRemove(index)}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.name}>
          <FormTextField
            control={control}
            name={`members.${index}.name`}
            label={t('plan.party.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </View>
        <View style={styles.age}>
          <FormTextField
            control={control}
            name={`members.${index}.age`}
            label={t('plan.party.age')}
            inputMode="numeric"
          />
        </View>
      </View>
      <FormTextField
        control={control}
        name={`members.${index}.emergencyContact`}
        label={t(isLeader ? 'plan.party.contact' : 'plan.party.optionalContact')}
        hint={isLeader ? t('plan.party.contactHint') : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingTop: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  row: { flexDirection: 'row', gap: spacing.sm },
  name: { flex: 5 },
  age: { flex: 2 },
});
