import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../lib/toast/showToast';
import { useRuntime } from '../useRuntime';

/** Finishes the open climb and opens its draft, unless that belongs to another account. */
export function useFinishClimb() {
  const { t } = useTranslation();
  const { climb: recorder, session } = useRuntime();
  const router = useRouter();
  return useMutation({
    mutationFn: recorder.finish,
    onSuccess(climb) {
      if (climb.userId === session.getOwnerId()) router.push(`/record/edit/${climb.id}`);
      else showToast(t('climb.finish.savedForOwner'));
    },
  });
}
