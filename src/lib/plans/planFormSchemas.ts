import { z } from 'zod';

import {
  isAge,
  isEmergencyContact,
  isPhoneNumber,
  MAX_MEMBER_AGE,
  normalizeContactInput,
} from '../../domain/plan/contactInput';
import {
  MAX_ADDRESS_LENGTH,
  MAX_MEMBER_NAME_LENGTH,
  MAX_PLAN_NOTE_LENGTH,
  MAX_PLAN_TITLE_LENGTH,
  type PlanFields,
} from '../../domain/plan/plan';
import { i18n } from '../../i18n/i18n';

function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('plan.errors.tooLong', { maxLength }) });
}

const contactInputSchema = z.string().overwrite(normalizeContactInput);

export const outlineFormSchema = z.object({
  title: createTextSchema(MAX_PLAN_TITLE_LENGTH),
  startAt: z.number(),
  plannedDescentAt: z.number(),
});

export const equipmentFormSchema = z.object({
  gear: createTextSchema(MAX_PLAN_NOTE_LENGTH),
  escapeNote: createTextSchema(MAX_PLAN_NOTE_LENGTH),
});

const memberRowSchema = z.object({
  name: createTextSchema(MAX_MEMBER_NAME_LENGTH),
  age: contactInputSchema,
  emergencyContact: contactInputSchema,
});

type MemberRow = z.infer<typeof memberRowSchema>;

export const BLANK_MEMBER_ROW: MemberRow = { name: '', age: '', emergencyContact: '' };

function isFilledMemberRow(row: MemberRow): boolean {
  return Object.values(row).some((text) => text !== '');
}

function validateMemberRows(rows: MemberRow[], context: z.RefinementCtx): void {
  const leaderRow = rows.find(isFilledMemberRow);
  rows.forEach((row, index) => {
    if (!isFilledMemberRow(row)) return;
    const addIssue = (field: keyof MemberRow, message: string) =>
      context.addIssue({ code: 'custom', path: [index, field], message });

    if (row.name === '') addIssue('name', i18n.t('plan.errors.name'));
    if (!isAge(row.age)) addIssue('age', i18n.t('plan.errors.age', { maxAge: MAX_MEMBER_AGE }));
    const isContactOmitted = row !== leaderRow && row.emergencyContact === '';
    if (!isContactOmitted && !isEmergencyContact(row.emergencyContact)) {
      addIssue('emergencyContact', i18n.t('plan.errors.contact'));
    }
  });
}

/** Blank rows are dropped. Only the leader must have an emergency contact. */
export const partyFormSchema = z.object({
  members: z
    .array(memberRowSchema)
    .superRefine(validateMemberRows)
    .transform((rows) =>
      rows.filter(isFilledMemberRow).map((row) => ({ ...row, age: Number(row.age) })),
    ),
  leaderPhone: contactInputSchema.refine((text) => text === '' || isPhoneNumber(text), {
    error: () => i18n.t('plan.errors.phone'),
  }),
  leaderAddress: createTextSchema(MAX_ADDRESS_LENGTH),
});

export type PartyFormValues = z.input<typeof partyFormSchema>;
export type PartyFields = z.output<typeof partyFormSchema>;

export function getPartyFormValues(plan: PlanFields): PartyFormValues {
  const rows = plan.members.map((member) => ({ ...member, age: String(member.age) }));
  return {
    members: rows.length > 0 ? rows : [BLANK_MEMBER_ROW],
    leaderPhone: plan.leaderPhone,
    leaderAddress: plan.leaderAddress,
  };
}
