import { APP_LANGUAGES, type AppLanguage } from '@letterdone/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectAppLanguage } from '../../../services/account/appLanguage';
import { showErrorToast } from '../../../services/api/errorText';
import { useAppLanguageStore } from '../../../store/appLanguage';
import { getLanguageName } from '../../../utils/aiLanguages';
import { SettingsRow } from '../../settings/SettingsRow';
import { OptionSheet } from '../../ui';

export function LanguageRow() {
  const { t } = useTranslation('settings');
  const selectedLanguage = useAppLanguageStore((state) => state.selectedLanguage);
  const selection = useMutation({ mutationFn: selectAppLanguage, onError: showErrorToast });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getLabel = (language: AppLanguage | null) =>
    language ? getLanguageName(language) : t('language.device');

  return (
    <>
      <SettingsRow
        icon="globe-outline"
        title={t('language.title')}
        subtitle={getLabel(selectedLanguage)}
        busy={selection.isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title={t('language.title')}
        options={[null, ...APP_LANGUAGES].map((value) => ({ value, label: getLabel(value) }))}
        selectedValue={selectedLanguage}
        onSelect={(language) => selection.mutate(language)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
