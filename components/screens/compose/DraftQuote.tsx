import { truncateText } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMessageBody } from '../../../hooks/useMessage';
import type { DraftEditor } from '../../../services/compose/draftEditor';
import { AppText, Tag, TextButton } from '../../ui';
import { DraftTextField } from './DraftTextField';

const MAX_PREVIEW_LENGTH = 5000;

interface DraftQuoteProps {
  editor: DraftEditor;
}

export function DraftQuote({ editor }: DraftQuoteProps) {
  const { t } = useTranslation('compose', { keyPrefix: 'quote' });
  const [isExpanded, setIsExpanded] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const quote = editor.useEditorState((state) => state.draft.quote);
  const forwardOf = editor.useEditorState((state) => state.draft.forwardOf);
  if (!quote && !forwardOf && !isEditing) return null;

  function removeQuote() {
    setIsEditing(false);
    editor.updateDraft({ quote: '' });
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
          {!isEditing && (
            <TextButton variant="plain" label={t('edit')} onPress={() => setIsEditing(true)} />
          )}
          <TextButton variant="plain" label={t('remove')} onPress={removeQuote} />
        </View>
      )}
      {isExpanded && (
        <View className="mb-3 gap-3 border-l-2 border-border pl-3">
          {isEditing ? (
            <DraftTextField
              editor={editor}
              field="quote"
              multiline
              autoFocus
              className="text-secondary"
            />
          ) : (
            <AppText className="text-md text-muted">{quote}</AppText>
          )}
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
