import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../api/apiError';
import type { StoreAction } from '../../hooks/purchases/useStoreAction';
import { formatError } from '../../i18n/formatError';
import { Banner } from '../common/Banner';

const APPEARANCES = {
  purchased: { icon: CheckCircleIcon },
  restored: { icon: CheckCircleIcon },
  unconfirmed: { tone: 'warning' },
  pending: { tone: 'warning' },
  failed: { tone: 'error' },
  receiptRefused: { tone: 'error' },
  receiptUsed: { tone: 'error' },
  cancelled: {},
  nothingToRestore: {},
  unavailable: {},
} as const;

const OUTCOMES_BY_CODE = new Map<string | null, keyof typeof APPEARANCES>([
  ['receipt_refused', 'receiptRefused'],
  ['receipt_already_used', 'receiptUsed'],
  ['receipts_not_configured', 'unavailable'],
]);

/** Reports how the last purchase or restore ended. */
export function StoreOutcomeBanner({ storeAction: { data, error } }: { storeAction: StoreAction }) {
  const { t } = useTranslation();
  const outcome = data ?? OUTCOMES_BY_CODE.get(getErrorCode(error));
  if (!outcome) return error && <Banner tone="error" title={formatError(error)} />;

  return (
    <Banner
      {...APPEARANCES[outcome]}
      title={t(`purchases.outcomes.${outcome}.title`)}
      message={t(`purchases.outcomes.${outcome}.message`)}
    />
  );
}
