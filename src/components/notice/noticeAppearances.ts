import type { Icon } from 'phosphor-react-native';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { SealQuestionIcon } from 'phosphor-react-native/src/icons/SealQuestion';
import { SealWarningIcon } from 'phosphor-react-native/src/icons/SealWarning';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';

import type { Tone } from '../../constants/theme';
import type { NoticeStatus } from '../../domain/plan/noticeStatus';

export const NOTICE_APPEARANCES: Record<NoticeStatus, { icon: Icon; tone: Tone }> = {
  draft: { icon: NotePencilIcon, tone: 'secondary' },
  filingQueued: { icon: ClockIcon, tone: 'warning' },
  unconfirmed: { icon: SealQuestionIcon, tone: 'warning' },
  failed: { icon: WarningCircleIcon, tone: 'danger' },
  filed: { icon: SealCheckIcon, tone: 'primary' },
  outOfDate: { icon: SealWarningIcon, tone: 'warning' },
  updateQueued: { icon: ClockIcon, tone: 'warning' },
  descentQueued: { icon: ClockIcon, tone: 'warning' },
  descended: { icon: FlagCheckeredIcon, tone: 'secondary' },
};
