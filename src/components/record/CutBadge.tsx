import { ScissorsIcon } from 'phosphor-react-native/src/icons/Scissors';
import { useTranslation } from 'react-i18next';

import { Badge } from '../common/Badge';

export function CutBadge() {
  const { t } = useTranslation();
  return <Badge icon={ScissorsIcon} label={t('record.editor.cutBadge')} />;
}
