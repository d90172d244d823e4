import { useMutation, useQuery } from '@tanstack/react-query';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { TranslateIcon } from 'phosphor-react-native/src/icons/Translate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readLanguagePreference, saveLanguagePreference } from '../../i18n/language';
import { showErrorToast } from '../../lib/toast/showToast';
import { ActionSheet } from '../common/ActionSheet';
import { ListRow } from '../common/ListRow';

const LANGUAGE_PREFERENCES = ['device', 'ja', 'en'] as const;

export function LanguageRow() {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { data: preference, refetch } = useQuery({
    queryKey: ['languagePreference'],
    queryFn: readLanguagePreference,
  });
  const preferenceChange = useMutation({
    mutationFn: saveLanguagePreference,
    onSuccess: () => refetch(),
    onError: showErrorToast,
  });

  return (
    <>
      <ListRow
        icon={TranslateIcon}
        title={t('settings.language.title')}
        value={preference && t(`settings.language.${preference}`)}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        isOpen={isChoosing}
        title={t('settings.language.title')}
        actions={LANGUAGE_PREFERENCES.map((option) => ({
          label: t(`settings.language.${option}`),
          icon: option === preference ? CheckCircleIcon : CircleIcon,
          onPress: () => preferenceChange.mutate(option),
        }))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
