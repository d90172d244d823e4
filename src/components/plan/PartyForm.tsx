import { zodResolver } from '@hookform/resolvers/zod';
import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_ADDRESS_LENGTH, MAX_MEMBER_COUNT, type Plan } from '../../domain/plan/plan';
import { useLastPlanWith } from '../../hooks/plans/useLastPlanWith';
import {
  BLANK_MEMBER_ROW,
  getPartyFormValues,
  partyFormSchema,
} from '../../lib/plans/planFormSchemas';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionLabel } from '../common/SectionLabel';
import { MemberFields } from './MemberFields';
import { PlanFormScreen } from './PlanFormScreen';

export function PartyForm({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(partyFormSchema),
    defaultValues: getPartyFormValues(plan),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'members' });
  const lastPlan = useLastPlanWith('members', plan.id);
  // Reuse replaces the party, so it is offered only while there is nothing to lose.
  const isEmpty = !form.formState.isDirty && plan.members.length === 0;

  return (
    <PlanFormScreen title={t('plan.party.title')} planId={plan.id} form={form}>
      {lastPlan && isEmpty && (
        <ListGroup>
          <ListRow
            icon={ClockCounterClockwiseIcon}
            tone="primary"
            title={t('plan.party.reuse')}
            subtitle={lastPlan.members.map((member) => member.name).join(' · ')}
            subtitleLineCount={2}
            hasChevron={false}
            onPress={() => form.reset(getPartyFormValues(lastPlan), { keepDefaultValues: true })}
          />
        </ListGroup>
      )}
      {fields.map((field, index) => (
        <MemberFields key={field.id} control={control} index={index} onRemove={remove} />
      ))}
      {fields.length < MAX_MEMBER_COUNT ? (
        <Button
          variant="secondary"
          icon={PlusIcon}
          label={t('plan.party.addMember')}
          onPress={() => append(BLANK_MEMBER_ROW)}
        />
      ) : (
        <AppText variant="caption" tone="secondary">
          {t('plan.party.memberLimit', { count: MAX_MEMBER_COUNT })}
        </AppText>
      )}
      <SectionLabel>{t('plan.party.leaderDetails')}</SectionLabel>
      <FormTextField
        control={control}
        name="leaderPhone"
        label={t('plan.party.leaderPhone')}
        hint={t('plan.party.leaderPhoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormTextField
        control={control}
        name="leaderAddress"
        label={t('plan.party.leaderAddress')}
        characterLimit={MAX_ADDRESS_LENGTH}
        autoComplete="street-address"
      />
    </PlanFormScreen>
  );
}
