import { getCreditBalance } from '@letterdone/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAiSettings } from '../../hooks/useAi';
import { useWallet } from '../../hooks/useCredits';
import { useFlags } from '../../hooks/useFlags';
import { hasRunningPlan } from '../../services/ai/credits';
import { getLanguageName, listLanguageOptions } from '../../utils/aiLanguages';
import { SettingsRow } from '../settings/SettingsRow';
import { OptionSheet, SectionHeading, SwitchRow, Tile } from '../ui';

/** The AI section of Settings. Renders nothing where the server offers no AI. */
export function AiSettings() {
  return useFlags().data?.ai ? <AiSettingRows /> : null;
}

function AiSettingRows() {
  const { t } = useTranslation(['ai', 'credits']);
  const navigation = useNavigation();
  const wallet = useWallet().data;
  const { aiEnabled, aiLanguage, changeSettings } = useAiSettings();
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  return (
    <>
      <SectionHeading title={t('settings.section')} />
      {/* A plan that still costs money stays visible with AI switched off. */}
      {(aiEnabled || hasRunningPlan(wallet)) && (
        <SettingsRow
          icon="sparkles-outline"
          title={t('credits:title')}
          subtitle={wallet && t('credits:balance', { count: getCreditBalance(wallet) })}
          onPress={() => navigation.navigate('Credits')}
        />
      )}
      {aiEnabled && (
        <>
          <SettingsRow
            icon="language-outline"
            title={t('settings.language')}
            subtitle={getLanguageName(aiLanguage)}
            onPress={() => setIsChoosingLanguage(true)}
          />
          <SettingsRow
            icon="chatbubble-ellipses-outline"
            title={t('chat.history')}
            onPress={() => navigation.navigate('ChatHistory')}
          />
        </>
      )}
      <SwitchRow
        className="bg-surface"
        leading={<Tile round icon="power-outline" />}
        title={t('settings.enabled')}
        subtitle={t('settings.enabledHint')}
        value={aiEnabled}
        onChange={(value) => changeSettings({ aiEnabled: value })}
      />
      <OptionSheet
        visible={isChoosingLanguage}
        title={t('settings.language')}
        options={listLanguageOptions(aiLanguage)}
        selectedValue={aiLanguage}
        onSelect={(language) => changeSettings({ aiLanguage: language })}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </>
  );
}
