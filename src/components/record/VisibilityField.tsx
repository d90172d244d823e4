import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { RecordForm } from '../../hooks/records/useRecordEditor';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';

const VISIBILITIES = ['private', 'public'] as const;

export function VisibilityField({ form }: { form: RecordForm }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'visibility' });
  return (
    <Card>
      <AppText variant="bodyStrong">{t('record.editor.visibility')}</AppText>
      <SegmentedControl
        label={t('record.editor.visibility')}
        options={VISIBILITIES.map((value) => ({ value, label: t(`record.status.${value}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <AppText variant="caption" tone="secondary">
        {t(`record.editor.${field.value}Hint`)}
      </AppText>
    </Card>
  );
}
