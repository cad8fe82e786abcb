import { MAX_INSTRUCTION_LENGTH, toneSchema, type Tone } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCreditEstimate, useIsAiAvailable } from '../../hooks/useAi';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDraftRewrite } from '../../hooks/useDraftRewrite';
import type { DraftEditor } from '../../services/compose/draftEditor';
import { showToast } from '../../utils/toast';
import { BottomSheet, OptionSheet, Panel, TextButton, TextField } from '../ui';
import { StreamingCard } from './AiCard';
import { AiToolChip } from './AiToolChip';
import { CostLine } from './CostLine';

/** The pause in typing after which the estimate is fetched again. */
const ESTIMATE_DELAY_MS = 800;

const TONE_ICONS = {
  neutral: 'reader-outline',
  formal: 'briefcase-outline',
  friendly: 'happy-outline',
  shorter: 'cut-outline',
} as const;

interface WritingToolsProps {
  editor: DraftEditor;
}

type ToolProps = Pick<ReturnType<typeof useDraftRewrite>, 'runningTool' | 'startRewrite'>;

/** "Draft reply" and "Improve writing" in Compose. */
export function WritingTools({ editor }: WritingToolsProps) {
  const { t } = useTranslation('ai');
  const accountId = editor.useEditorState((state) => state.draft.accountId);
  const messageId = editor.useEditorState((state) => state.draft.inReplyTo);
  const { streamedText, rewrite, swapVersions, ...toolProps } = useDraftRewrite(editor);
  const { runningTool } = toolProps;
  if (!useIsAiAvailable([accountId])) return null;

  return (
    <View className="gap-2">
      <View className="-my-1 flex-row flex-wrap gap-x-1.5">
        {messageId ? <DraftReplyTool messageId={messageId} {...toolProps} /> : null}
        <ImproveTool editor={editor} {...toolProps} />
      </View>
      {runningTool && (
        <StreamingCard
          title={runningTool === 'draftReply' ? t('tools.draft') : t('tools.improve')}
          text={streamedText}
        />
      )}
      {!runningTool && rewrite && (
        <Panel className="flex-row flex-wrap items-center justify-between border-accent/40 py-0 pl-3.5 pr-0">
          <CostLine {...rewrite.result} {...rewrite.result.usage} />
          <TextButton
            variant="plain"
            icon={rewrite.isRestored ? 'arrow-redo-outline' : 'arrow-undo-outline'}
            label={rewrite.isRestored ? t('compose.useAiText') : t('compose.restore')}
            onPress={swapVersions}
          />
        </Panel>
      )}
    </View>
  );
}

function DraftReplyTool({
  messageId,
  runningTool,
  startRewrite,
}: ToolProps & { messageId: string }) {
  const { t } = useTranslation('ai');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [instruction, setInstruction] = useState('');
  const estimate = useCreditEstimate({ feature: 'draft', messageId });

  function draftReply() {
    setIsSheetOpen(false);
    startRewrite({ tool: 'draftReply', body: { messageId, instruction } });
  }

  return (
    <>
      <AiToolChip
        feature="draft"
        estimate={estimate}
        disabled={runningTool !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet
        visible={isSheetOpen}
        title={t('tools.draft')}
        subtitle={estimate ? t('estimateLabel', { count: estimate }) : undefined}
        footer={<TextButton icon="sparkles" label={t('compose.writeDraft')} onPress={draftReply} />}
        onClose={() => setIsSheetOpen(false)}
      >
        <TextField
          autoFocus
          label={t('compose.instruction')}
          placeholder={t('compose.instructionPlaceholder')}
          value={instruction}
          maxLength={MAX_INSTRUCTION_LENGTH}
          enterKeyHint="go"
          onChangeText={setInstruction}
          onSubmitEditing={draftReply}
        />
      </BottomSheet>
    </>
  );
}

function ImproveTool({ editor, runningTool, startRewrite }: ToolProps & WritingToolsProps) {
  const { t } = useTranslation('ai');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = editor.useEditorState((state) => state.draft.text.trim());
  const [estimatedText, estimateNow] = useDebouncedValue(text, ESTIMATE_DELAY_MS);
  const estimate = useCreditEstimate(
    estimatedText ? { feature: 'improve', text: estimatedText } : null,
  );

  function openSheet() {
    estimateNow();
    if (text) setIsSheetOpen(true);
    else showToast({ tone: 'info', title: t('compose.emptyText') });
  }

  return (
    <>
      <AiToolChip
        feature="improve"
        estimate={estimate}
        disabled={runningTool !== null}
        onPress={openSheet}
      />
      <OptionSheet<Tone>
        visible={isSheetOpen}
        title={t('tools.improve')}
        subtitle={estimate ? t('estimateLabel', { count: estimate }) : undefined}
        options={toneSchema.options.map((tone) => ({
          value: tone,
          label: t(`tones.${tone}`),
          icon: TONE_ICONS[tone],
        }))}
        onSelect={(tone) => startRewrite({ tool: 'improveWriting', body: { text, tone } })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
