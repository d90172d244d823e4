import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { isAwaitingDescent } from '../../domain/plan/noticeStatus';
import type { Plan } from '../../domain/plan/plan';
import { useOpenClimb } from '../../hooks/climb/useOpenClimb';
import { useNoticeDescription } from '../../hooks/notices/useNoticeDescription';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { NoticeBadge } from './NoticeBadge';
import { ReportDescentButton } from './ReportDescentButton';

interface NoticeCardProps {
  plan: Plan;
  onFile(): void;
  onPrint(): void;
}

/** The state of a plan's notice, with the actions that it calls for. A draft has no card. */
export function NoticeCard({ plan, onFile, onPrint }: NoticeCardProps) {
  const { t } = useTranslation();
  const { status, message, problem } = useNoticeDescription(plan);
  const isBeingClimbed = useOpenClimb()?.planId === plan.id;
  if (status === 'draft') return null;

  const canRetry = status === 'failed' || status === 'unconfirmed';
  const canFile = canRetry || status === 'outOfDate';
  const shouldOfferPrint = canRetry || (status === 'filingQueued' && problem !== null);
  const canReportDescent = isAwaitingDescent(status) && !isBeingClimbed;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <NoticeBadge plan={plan} />
        {plan.noticeRef !== null && (
          <AppText selectable variant="captionStrong">
            {t('notice.reference', { reference: plan.noticeRef })}
          </AppText>
        )}
      </View>
      <AppText variant="caption" tone="secondary">
        {message}
      </AppText>
      {problem !== null && (
        <AppText role="alert" variant="caption">
          {problem}
        </AppText>
      )}
      {(canFile || shouldOfferPrint || canReportDescent) && (
        <ButtonRow>
          {canFile && (
            <Button
              isCompact
              label={t(canRetry ? 'notice.retry' : 'notice.sendUpdate')}
              onPress={onFile}
            />
          )}
          {shouldOfferPrint && (
            <Button
              isCompact
              variant="secondary"
              icon={PrinterIcon}
              label={t('notice.print')}
              onPress={onPrint}
            />
          )}
          {canReportDescent && <ReportDescentButton planId={plan.id} />}
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
