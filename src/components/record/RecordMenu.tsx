import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useRouter } from 'expo-router';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { LinkIcon } from 'phosphor-react-native/src/icons/Link';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordView } from '../../domain/record/recordView';
import { useRuntime } from '../../hooks/useRuntime';
import { showErrorToast, showToast } from '../../lib/toast/showToast';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';
import { DeleteRecordSheet } from './DeleteRecordSheet';

/** The floating buttons of a record: its link when it is public, and its owner's menu. */
export function RecordMenu({ record: { id, status } }: { record: RecordView }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { records } = useRuntime();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const copyLink = useMutation({
    mutationFn: () => setStringAsync(records.getPublicUrl(id)),
    onSuccess: () => showToast(t('record.detail.linkCopied')),
    onError: showErrorToast,
  });
  const makePrivate = useMutation({
    mutationFn: () => records.makePrivate(id),
    onSuccess: () => showToast(t('record.detail.madePrivate')),
    onError: showErrorToast,
  });

  const actions = [
    {
      icon: PencilSimpleIcon,
      label: t('record.detail.edit'),
      onPress: () => router.push(`/record/edit/${id}`),
    },
    status === 'public' && {
      icon: LockSimpleIcon,
      label: t('record.detail.makePrivate'),
      subtitle: t('record.detail.makePrivateHint'),
      onPress: () => makePrivate.mutate(),
    },
    {
      icon: TrashIcon,
      label: t('record.detail.delete'),
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];
  return (
    <>
      {(status === null || status === 'public') && (
        <IconButton
          icon={LinkIcon}
          label={t('record.detail.copyLink')}
          variant="floating"
          onPress={copyLink.mutate}
        />
      )}
      {status !== null && (
        <IconButton
          icon={DotsThreeIcon}
          label={t('common.more')}
          variant="floating"
          onPress={() => setOpenSheet('menu')}
        />
      )}
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={t('record.detail.menu')}
        actions={actions}
        onClose={closeSheet}
      />
      <DeleteRecordSheet recordId={id} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
