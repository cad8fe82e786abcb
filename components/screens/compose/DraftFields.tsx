import type { MailAccount } from '@letterdone/core';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextInput } from 'react-native';
import type { DraftEditor } from '../../../services/compose/draftEditor';
import { AppText, Panel } from '../../ui';
import { DraftAttachments } from './DraftAttachments';
import { DraftQuote } from './DraftQuote';
import { DraftTextField } from './DraftTextField';
import { FieldRow } from './FieldRow';
import { FromField } from './FromField';
import { RecipientInput } from './RecipientInput';

interface DraftFieldsProps {
  editor: DraftEditor;
  account: MailAccount;
  accounts: MailAccount[];
}

export const DraftFields = memo(function DraftFields({
  editor,
  account,
  accounts,
}: DraftFieldsProps) {
  const { t } = useTranslation('compose');
  const subjectRef = useRef<TextInput>(null);
  const textRef = useRef<TextInput>(null);
  const [{ to, cc, bcc }] = useState(editor.getDraft);
  const [showsCopyFields, setShowsCopyFields] = useState(cc.length + bcc.length > 0);
  const hasSignature = editor.useEditorState((state) => state.draft.signature !== '');
  const focusSubject = () => subjectRef.current?.focus();
  const focusText = () => textRef.current?.focus();

  const copyFieldsButton = (
    <Pressable
      role="button"
      className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
      onPress={() => setShowsCopyFields(true)}
    >
      <AppText className="text-sm text-muted">{t('showCopyFields')}</AppText>
    </Pressable>
  );

  return (
    <Panel className="px-3.5 py-1">
      <FromField
        account={account}
        accounts={accounts}
        onChange={({ id, signature }) => editor.updateDraft({ accountId: id, signature })}
      />
      <RecipientInput
        editor={editor}
        field="to"
        autoFocus={to.length === 0}
        trailing={!showsCopyFields && copyFieldsButton}
        onDone={focusSubject}
      />
      {showsCopyFields && <RecipientInput editor={editor} field="cc" onDone={focusSubject} />}
      {showsCopyFields && <RecipientInput editor={editor} field="bcc" onDone={focusSubject} />}
      <FieldRow label={t('field.subject')}>
        <DraftTextField
          ref={subjectRef}
          editor={editor}
          field="subject"
          className="flex-1"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={focusText}
        />
      </FieldRow>
      <View className="min-h-60">
        <DraftTextField
          ref={textRef}
          editor={editor}
          field="text"
          multiline
          autoFocus={to.length > 0}
          placeholder={t('textPlaceholder')}
          className="min-h-24 pb-4 pt-2.5"
        />
        {(hasSignature || account.signature !== '') && (
          <>
            <AppText aria-hidden className="text-muted">
              --
            </AppText>
            <DraftTextField editor={editor} field="signature" multiline className="text-muted" />
          </>
        )}
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="grow web:cursor-text web:outline-none"
          onPress={focusText}
        />
      </View>
      <DraftAttachments editor={editor} />
      <DraftQuote editor={editor} />
    </Panel>
  );
});
