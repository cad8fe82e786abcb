import { truncateText } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMessageBody } from '../../../hooks/useMessage';
import type { DraftEditor } from '../../../services/compose/draftEditor';
import { joinBody } from '../../../utils/draftContent';
import { AppText, Tag, TextButton } from '../../ui';

const MAX_PREVIEW_LENGTH = 5000;

interface DraftQuoteProps {
  editor: DraftEditor;
}

export function DraftQuote({ editor }: DraftQuoteProps) {
  const { t } = useTranslation('compose', { keyPrefix: 'quote' });
  const [isExpanded, setIsExpanded] = useState(false);
  const quote = editor.useEditorState((state) => state.draft.quote);
  const forwardOf = editor.useEditorState((state) => state.draft.forwardOf);
  if (!quote && !forwardOf) return null;

  function moveQuoteIntoText() {
    editor.updateDraft({ text: joinBody({ ...editor.getDraft(), signature: '' }), quote: '' });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        className="min-h-11 justify-center self-start active:opacity-60"
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Tag icon="ellipsis-horizontal" label={t(forwardOf ? 'forward' : 'reply')} />
      </Pressable>
      {isExpanded && !forwardOf && (
        <View className="-mx-3 flex-row flex-wrap">
          <TextButton variant="plain" label={t('edit')} onPress={moveQuoteIntoText} />
          <TextButton
            variant="plain"
            label={t('remove')}
            onPress={() => editor.updateDraft({ quote: '' })}
          />
        </View>
      )}
      {isExpanded && (
        <View className="mb-3 gap-3 border-l-2 border-border pl-3">
          <AppText className="text-md text-muted">{quote}</AppText>
          {forwardOf && <ForwardedText messageId={forwardOf} />}
        </View>
      )}
    </>
  );
}

interface ForwardedTextProps {
  messageId: string;
}

/** A preview only. The server adds the original with its HTML. */
function ForwardedText({ messageId }: ForwardedTextProps) {
  const text = useMessageBody(messageId).data?.text ?? '';
  return <AppText className="text-md text-muted">{truncateText(text, MAX_PREVIEW_LENGTH)}</AppText>;
}
