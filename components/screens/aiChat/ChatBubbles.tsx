import type { ChatTurn } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CostLine } from '../../ai/CostLine';
import { AppText, Panel, Spinner } from '../../ui';

const ANSWER_CLASSES = 'max-w-[92%] items-start gap-2 self-start rounded-2xl rounded-bl-md px-3.5';

interface BubbleProps {
  text: string;
}

export function QuestionBubble({ text }: BubbleProps) {
  return (
    <View className="max-w-[85%] self-end rounded-2xl rounded-br-md bg-accent-strong px-3.5 py-2.5">
      <AppText selectable className="text-white">
        {text}
      </AppText>
    </View>
  );
}

export function StreamingBubble({ text }: BubbleProps) {
  const { t } = useTranslation('ai');
  return (
    <Panel aria-busy className={ANSWER_CLASSES}>
      <AppText>{text || t('working')}</AppText>
      <Spinner />
    </Panel>
  );
}

interface TurnBubbleProps {
  turn: ChatTurn;
}

export function TurnBubble({ turn }: TurnBubbleProps) {
  if (turn.role === 'user') return <QuestionBubble text={turn.text} />;
  return (
    <Panel className={ANSWER_CLASSES}>
      <AppText selectable>{turn.text}</AppText>
      <CostLine feature="chat" {...turn} />
    </Panel>
  );
}
