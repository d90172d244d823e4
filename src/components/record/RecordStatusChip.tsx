import { GlobeIcon } from 'phosphor-react-native/src/icons/Globe';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { useTranslation } from 'react-i18next';

import type { RecordStatus } from '../../domain/record/tripRecord';
import { Chip } from '../common/Chip';

const STATUS_ICONS = { draft: PencilSimpleIcon, private: LockSimpleIcon, public: GlobeIcon };

export function RecordStatusChip({ status }: { status: RecordStatus }) {
  const { t } = useTranslation();
  return (
    <Chip
      icon={STATUS_ICONS[status]}
      label={t(`record.status.${status}`)}
      tone={status === 'public' ? 'primary' : 'default'}
    />
  );
}
