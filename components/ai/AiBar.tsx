import { isLongText, type AiResult, type MessageHeader } from '@letterdone/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useAiSettings, useIsAiAvailable } from '../../hooks/useAi';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useMessageAi } from '../../hooks/useMessageAi';
import { getResultKey } from '../../services/ai/aiResults';
import { listLanguageOptions } from '../../utils/aiLanguages';
import { getTimeZone } from '../../utils/dateParts';
import { OptionSheet } from '../ui';
import { StreamingCard } from './AiCard';
import { AiToolChip } from './AiToolChip';
import { ExtractedActionsSheet } from './ExtractedActionsSheet';
import { MessageResult } from './MessageResult';

interface AiBarProps {
  message: MessageHeader;
}

/** The AI buttons of a message, and their results. Renders nothing where AI is not available. */
export function AiBar({ message }: AiBarProps) {
  const isAvailable = useIsAiAvailable([message.accountId]);
  return isAvailable && <MessageTools key={message.id} message={message} />;
}

/** Scrolls horizontally in a narrow window, where wrapped chips would push the body off screen. */
function AiToolRow({ children }: PropsWithChildren) {
  const isNarrowWindow = useIsNarrowWindow();
  return isNarrowWindow ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-my-1 grow-0"
      contentContainerClassName="gap-1.5"
    >
      {children}
    </ScrollView>
  ) : (
    <View className="-my-1 flex-row flex-wrap gap-x-1.5">{children}</View>
  );
}

function MessageTools({ message }: AiBarProps) {
  const { t, i18n } = useTranslation('ai');
  const navigation = useNavigation();
  const messageId = message.id;
  const { aiLanguage } = useAiSettings();
  const { bodyText, estimates, results, summary, extraction, translation } =
    useMessageAi(messageId);
  const [openSheet, setOpenSheet] = useState<'languages' | 'actions' | null>(null);
  const [collapsedByKey, setCollapsedByKey] = useState<Record<string, boolean>>({});

  const findResult = (key: string) => results.find((result) => getResultKey(result) === key);
  const setCollapsed = (key: string, isCollapsed: boolean) =>
    setCollapsedByKey((current) => ({ ...current, [key]: isCollapsed }));
  const closeSheet = () => setOpenSheet(null);
  const extractionResult = findResult('extract');
  // Until the estimates arrive, and offline, the body's own text decides.
  const isLong = estimates ? estimates.summarize !== null : isLongText(bodyText ?? '');
  const hasText = estimates ? estimates.translate !== null : bodyText !== '';

  function showSummary() {
    if (findResult('summarize')) setCollapsed('summarize', !collapsedByKey.summarize);
    else
      summary.runTool({ tool: 'summarizeMessage', body: { messageId, language: i18n.language } });
  }

  function reviewActions({ items = [] }: AiResult) {
    setCollapsed('extract', false);
    if (items.length > 0 && navigation.isFocused()) setOpenSheet('actions');
  }

  function showActions() {
    if (extractionResult) reviewActions(extractionResult);
    else
      extraction.runTool(
        { tool: 'extractActions', body: { messageId, timeZone: getTimeZone() } },
        { onSuccess: reviewActions },
      );
  }

  function showTranslation(language: string) {
    const key = `translate/${language}`;
    if (findResult(key)) setCollapsed(key, false);
    else translation.runTool({ tool: 'translateMessage', body: { messageId, language } });
  }

  return (
    <View className="gap-2">
      {/* The body decides which chips exist, and a paid chip must not move under a tap. */}
      {bodyText !== undefined && (
        <AiToolRow>
          {isLong && (
            <AiToolChip
              feature="summarize"
              estimate={estimates?.summarize}
              hasResult={Boolean(findResult('summarize'))}
              busy={summary.isRunning}
              onPress={showSummary}
            />
          )}
          {hasText && (
            <>
              <AiToolChip
                feature="extract"
                estimate={estimates?.extract}
                hasResult={Boolean(extractionResult)}
                busy={extraction.isRunning}
                onPress={showActions}
              />
              <AiToolChip
                feature="translate"
                estimate={estimates?.translate}
                busy={translation.isRunning}
                onPress={() => setOpenSheet('languages')}
              />
            </>
          )}
          <AiToolChip
            feature="chat"
            estimate={estimates?.chat}
            onPress={() => navigation.navigate('AiChat', { messageIds: messageId })}
          />
        </AiToolRow>
      )}
      {results.map((result) => {
        const key = getResultKey(result);
        return (
          <MessageResult
            key={key}
            result={result}
            isExpanded={!collapsedByKey[key]}
            onToggle={() => setCollapsed(key, !collapsedByKey[key])}
            onReviewActions={showActions}
          />
        );
      })}
      {summary.isRunning && !findResult('summarize') && (
        <StreamingCard title={t('results.summarize')} text={summary.streamedText} />
      )}
      {extraction.isRunning && !extractionResult && (
        <StreamingCard title={t('results.extract')} text="" />
      )}
      {translation.isRunning && (
        <StreamingCard title={t('results.translate')} text={translation.streamedText} />
      )}
      <OptionSheet
        visible={openSheet === 'languages'}
        title={t('settings.language')}
        subtitle={
          estimates?.translate ? t('estimateLabel', { count: estimates.translate }) : undefined
        }
        options={listLanguageOptions(aiLanguage)}
        onSelect={showTranslation}
        onClose={closeSheet}
      />
      {openSheet === 'actions' && extractionResult && (
        <ExtractedActionsSheet message={message} result={extractionResult} onClose={closeSheet} />
      )}
    </View>
  );
}
