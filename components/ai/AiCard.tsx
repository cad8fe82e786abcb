import type { AiResult } from '@letterdone/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, colours, Icon, Panel, Spinner } from '../ui';
import { CostLine } from './CostLine';

const CARD_CLASSES = 'border-accent/40 p-0';
const HEADER_CLASSES = 'min-h-11 flex-row items-center gap-2 px-3.5';
const CONTENT_CLASSES = 'gap-2 px-3.5 pb-3';

function CardTitle({ title }: { title: string }) {
  return (
    <>
      <Icon name="sparkles" size={16} colour={colours.accent} />
      <AppText className="flex-1 font-semibold text-md">{title}</AppText>
    </>
  );
}

interface StreamingCardProps {
  title: string;
  /** The answer so far. */
  text: string;
}

export function StreamingCard({ title, text }: StreamingCardProps) {
  const { t } = useTranslation('ai');
  return (
    <Panel aria-busy className={CARD_CLASSES}>
      <View className={HEADER_CLASSES}>
        <CardTitle title={title} />
        <Spinner />
      </View>
      <View className={CONTENT_CLASSES}>
        <AppText className="text-md text-secondary">{text || t('working')}</AppText>
      </View>
    </Panel>
  );
}

interface ResultCardProps {
  title: string;
  result: AiResult;
  isExpanded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

export function ResultCard({ title, result, isExpanded, onToggle, children }: ResultCardProps) {
  return (
    <Panel className={CARD_CLASSES}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className={`${HEADER_CLASSES} active:opacity-60`}
        onPress={onToggle}
      >
        <CardTitle title={title} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Pressable>
      {isExpanded && (
        <View className={CONTENT_CLASSES}>
          {children}
          <CostLine {...result} {...result.usage} />
        </View>
      )}
    </Panel>
  );
}
