import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isAwaitingDescent } from '../../domain/plan/noticeStatus';
import type { Plan } from '../../domain/plan/plan';
import { useNoticeStatus } from '../../hooks/notices/useNoticeStatus';
import type { PlanEditor } from '../../hooks/plans/usePlanEditor';
import { useGoBack } from '../../hooks/useGoBack';
import { useRuntime } from '../../hooks/useRuntime';
import { showErrorToast, showToast } from '../../lib/toast/showToast';
import { Banner } from '../common/Banner';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

interface PlanActionRowsProps {
  plan: Plan;
  saveThen: PlanEditor['saveThen'];
  onPrint(): void;
}

/** Print, duplicate and delete. */
export function PlanActionRows({ plan, saveThen, onPrint }: PlanActionRowsProps) {
  const { t } = useTranslation();
  const { plans } = useRuntime();
  const router = useRouter();
  const goBack = useGoBack();
  const hasOpenFiling = isAwaitingDescent(useNoticeStatus(plan));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const duplication = useMutation({
    mutationFn: () => plans.duplicatePlan(plan.id),
    onSuccess(copy) {
      showToast(t('plan.editor.duplicated'));
      router.replace(`/plan/${copy.id}`);
    },
    onError: showErrorToast,
  });
  const deletion = useMutation({
    mutationFn: () => plans.deletePlan(plan.id),
    onSuccess() {
      setIsConfirmingDeletion(false);
      showToast(t('plan.editor.deleted'));
      goBack();
    },
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon={PrinterIcon}
          title={t('notice.print')}
          hasChevron={false}
          onPress={onPrint}
        />
        <ListRow
          icon={CopyIcon}
          title={t('plan.editor.duplicate')}
          hasChevron={false}
          isDisabled={duplication.isPending}
          onPress={() => saveThen(() => duplication.mutate())}
        />
        <ListRow
          icon={TrashIcon}
          tone="danger"
          titleTone="danger"
          title={t('plan.editor.delete')}
          hasChevron={false}
          onPress={() => saveThen(() => setIsConfirmingDeletion(true))}
        />
      </ListGroup>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirmingDeletion}
        title={t('plan.editor.deleteTitle')}
        message={t('plan.editor.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirmingDeletion(false)}
      >
        {hasOpenFiling && <Banner tone="warning" title={t('plan.editor.deleteFiled')} />}
      </ConfirmSheet>
    </>
  );
}
