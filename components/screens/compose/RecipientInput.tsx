import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type TextInput } from 'react-native';
import { useContactSuggestions } from '../../../hooks/useContactSuggestions';
import type { DraftEditor } from '../../../services/compose/draftEditor';
import { findAddressProblem } from '../../../utils/draftProblems';
import type { RecipientField } from '../../../utils/drafts';
import {
  hasFinishedRecipient,
  isValidRecipient,
  listAddresses,
  parseRecipients,
  removeDuplicateRecipients,
  type Recipient,
} from '../../../utils/recipients';
import { AppText, mergeClasses } from '../../ui';
import { ContactSuggestions } from './ContactSuggestions';
import { DraftInput } from './DraftInput';
import { FieldRow } from './FieldRow';
import { RecipientChip } from './RecipientChip';

interface RecipientInputProps {
  editor: DraftEditor;
  field: RecipientField;
  autoFocus?: boolean;
  trailing?: ReactNode;
  /** Called for the return key in an empty input. */
  onDone: () => void;
}

export function RecipientInput({
  editor,
  field,
  autoFocus,
  trailing,
  onDone,
}: RecipientInputProps) {
  const { t } = useTranslation('compose');
  const inputRef = useRef<TextInput>(null);
  const recipients = editor.useEditorState((state) => state.draft[field]);
  const text = editor.useEditorState((state) => state.recipientTexts[field]);
  const suggestions = useContactSuggestions(text, listAddresses(recipients));
  const typedRecipients = parseRecipients(text);
  // A complete address is taken as typed, even where a contact's address contains it.
  const completion = typedRecipients.every(isValidRecipient) ? undefined : suggestions[0];
  const problem = findAddressProblem(recipients);

  function addRecipients(addedRecipients: Recipient[]) {
    editor.updateDraft({ [field]: removeDuplicateRecipients([...recipients, ...addedRecipients]) });
    editor.setRecipientText(field, '');
  }

  function removeRecipient(recipient: Recipient | undefined) {
    if (recipient)
      editor.updateDraft({
        [field]: editor.getDraft()[field].filter((other) => other !== recipient),
      });
  }

  function editRecipient(recipient: Recipient) {
    addRecipients(typedRecipients);
    removeRecipient(recipient);
    editor.setRecipientText(field, recipient.address);
    // The chip's sheet holds the focus until it has unmounted.
    requestAnimationFrame(() => inputRef.current?.focus());
  }

  function handleChangeText(nextText: string) {
    if (hasFinishedRecipient(nextText)) addRecipients(parseRecipients(nextText));
    else editor.setRecipientText(field, nextText);
  }

  function handleSubmit() {
    if (text.trim()) addRecipients(completion ? [completion] : typedRecipients);
    else onDone();
  }

  const chips = recipients.map((recipient) => (
    <RecipientChip
      key={recipient.address}
      recipient={recipient}
      onEdit={() => editRecipient(recipient)}
      onRemove={() => removeRecipient(recipient)}
    />
  ));

  return (
    <>
      <FieldRow label={t(`field.${field}`)}>
        <View className="flex-1 flex-row flex-wrap gap-x-1.5">
          {chips.slice(0, -1)}
          {/* The last chip shrinks, so that an empty input never takes a line of its own. */}
          <View
            className={mergeClasses(
              'max-w-full grow flex-row gap-x-1.5',
              text !== '' && 'flex-wrap',
            )}
          >
            {chips.at(-1)}
            <DraftInput
              ref={inputRef}
              aria-label={t(`field.${field}`)}
              aria-invalid={problem !== null}
              className={text ? 'w-40 shrink grow' : 'w-11 grow'}
              value={text}
              autoFocus={autoFocus}
              // A browser's email input trims spaces and rewrites domains, which breaks a list.
              keyboardType={Platform.OS === 'web' ? 'default' : 'email-address'}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="next"
              // react-native-web does not know `submitBehavior`.
              blurOnSubmit={false}
              onChangeText={handleChangeText}
              onSubmitEditing={handleSubmit}
              onKeyPress={({ nativeEvent }) => {
                if (nativeEvent.key === 'Backspace' && text === '')
                  removeRecipient(recipients.at(-1));
              }}
              onFocus={() => editor.commitRecipientTexts(field)}
            />
          </View>
        </View>
        {trailing}
      </FieldRow>
      {problem && (
        <AppText role="alert" className="pt-1.5 text-sm text-danger">
          {problem}
        </AppText>
      )}
      <ContactSuggestions
        contacts={suggestions}
        onSelect={(contact) => {
          addRecipients([contact]);
          inputRef.current?.focus();
        }}
      />
    </>
  );
}
