import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineChip } from '../../src/components/common/OfflineChip';
import { Screen } from '../../src/components/common/Screen';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { OwnRecordList } from '../../src/components/record/OwnRecordList';
import { PublicRecordList } from '../../src/components/record/PublicRecordList';

const SCOPES = ['mine', 'public'] as const;

export default function RecordsScreen() {
  const { t } = useTranslation();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>('mine');
  return (
    <Screen
      kind="tab"
      title={t('common.tabs.records')}
      action={<OfflineChip />}
      isScrollable={false}
    >
      <SegmentedControl
        label={t('record.list.scope')}
        options={SCOPES.map((value) => ({ value, label: t(`record.list.${value}`) }))}
        value={scope}
        onChange={setScope}
      />
      {scope === 'mine' ? <OwnRecordList /> : <PublicRecordList />}
    </Screen>
  );
}
