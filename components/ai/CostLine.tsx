import type { AiFeature } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui';

const PARTIAL_INPUT_NOTES = {
  summarize: 'notes.partialSummary',
  translate: 'notes.partialTranslation',
  improve: 'notes.partialText',
  extract: 'notes.partialEmail',
  draft: 'notes.partialEmail',
  chat: 'notes.partialEmail',
} as const;

const SEPARATOR = ' · ';

interface CostLineProps {
  feature: AiFeature;
  credits: number;
  truncated?: boolean;
  outputTruncated?: boolean;
}

/** The charge of a result, and whether its input or its answer was cut. */
export function CostLine({ feature, credits, truncated, outputTruncated }: CostLineProps) {
  const { t } = useTranslation('ai');
  const notes = [];
  if (truncated) notes.push(t(PARTIAL_INPUT_NOTES[feature]));
  if (outputTruncated) notes.push(t('notes.answerCutOff'));
  return (
    <AppText className="shrink text-xs text-muted">
      {t('used', { count: credits })}
      {notes.map((note) => (
        <AppText key={note} className="text-xs text-warning">
          {SEPARATOR + note}
        </AppText>
      ))}
    </AppText>
  );
}
