import { useTranslation } from 'react-i18next';

import { Screen } from '../../src/components/common/Screen';
import { Skeleton } from '../../src/components/common/Skeleton';

export default function RecordsScreen() {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t('common.tabs.records')}>
      <Skeleton />
    </Screen>
  );
}
