import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PlanDates } from '../../domain/plan/defaultDates';
import { DateTimeField } from '../common/DateTimeField';
import { JapanTimeHint } from '../common/JapanTimeHint';

/** The width at which a Japanese date and time still fits on one line. */
const MIN_FIELD_WIDTH = 170;

interface PlanDateFieldsProps {
  dates: PlanDates;
  onChange(dates: PlanDates): void;
}

/** Moving the start moves the descent with it. */
export function PlanDateFields({ dates, onChange }: PlanDateFieldsProps) {
  const { t } = useTranslation();
  const durationMs = dates.plannedDescentAt - dates.startAt;
  return (
    <>
      <View style={styles.row}>
        <DateTimeField
          label={t('plan.editor.start')}
          value={dates.startAt}
          onChange={(startAt) => onChange({ startAt, plannedDescentAt: startAt + durationMs })}
          style={styles.field}
        />
        <DateTimeField
          label={t('plan.editor.descent')}
          value={dates.plannedDescentAt}
          minimum={dates.startAt}
          error={durationMs <= 0 ? t('plan.errors.descentBeforeStart') : null}
          onChange={(plannedDescentAt) => onChange({ ...dates, plannedDescentAt })}
          style={styles.field}
        />
      </View>
      <JapanTimeHint />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
});
