import type { AiResult } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLanguageName } from '../../utils/aiLanguages';
import { AppText, FilterChip } from '../ui';
import { ResultCard } from './AiCard';

interface MessageResultProps {
  result: AiResult;
  isExpanded: boolean;
  onToggle: () => void;
  onReviewActions: () => void;
}

/** A stored summary, translation or list of actions. */
export function MessageResult({ onReviewActions, ...cardProps }: MessageResultProps) {
  const { t } = useTranslation('ai');
  const { usage, text, language, items = [] } = cardProps.result;

  if (usage.feature !== 'extract') {
    const title =
      usage.feature === 'translate'
        ? t('translationTitle', { language: getLanguageName(language ?? '') })
        : t('results.summarize');
    return (
      <ResultCard title={title} {...cardProps}>
        <AppText selectable className="text-md text-secondary">
          {text}
        </AppText>
      </ResultCard>
    );
  }
  return (
    <ResultCard title={t('results.extract')} {...cardProps}>
      <View className="gap-1">
        {items.map((item, index) => (
          <View key={index} className="flex-row gap-2.5">
            <View className="ml-1 mt-2 h-1.5 w-1.5 rounded-full bg-accent" />
            <AppText className="flex-1 text-md text-secondary">{item.title}</AppText>
          </View>
        ))}
        {items.length > 0 ? (
          <FilterChip
            icon="checkbox-outline"
            label={t('actions.review')}
            className="-mb-1 self-start"
            onPress={onReviewActions}
          />
        ) : (
          <AppText className="text-md text-secondary">{t('actions.none')}</AppText>
        )}
      </View>
    </ResultCard>
  );
}
