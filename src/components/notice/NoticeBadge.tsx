import { useTranslation } from 'react-i18next';

import type { NoticeSubject } from '../../domain/plan/noticeStatus';
import { useNoticeStatus } from '../../hooks/notices/useNoticeStatus';
import { Badge } from '../common/Badge';
import { NOTICE_APPEARANCES } from './noticeAppearances';

export function NoticeBadge({ plan }: { plan: NoticeSubject }) {
  const { t } = useTranslation();
  const status = useNoticeStatus(plan);
  return <Badge label={t(`notice.badges.${status}`)} {...NOTICE_APPEARANCES[status]} />;
}
