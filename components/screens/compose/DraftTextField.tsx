import { useTranslation } from 'react-i18next';
import type { DraftEditor } from '../../../services/compose/draftEditor';
import { DraftInput, type DraftInputProps } from './DraftInput';

interface DraftTextFieldProps extends DraftInputProps {
  editor: DraftEditor;
  field: 'subject' | 'text' | 'signature' | 'quote';
}

export function DraftTextField({ editor, field, ...inputProps }: DraftTextFieldProps) {
  const { t } = useTranslation('compose');
  const value = editor.useEditorState((state) => state.draft[field]);
  return (
    <DraftInput
      aria-label={t(field === 'quote' ? 'quote.reply' : `field.${field}`)}
      value={value}
      onChangeText={(text) => editor.updateDraft({ [field]: text })}
      onFocus={() => editor.commitRecipientTexts()}
      {...inputProps}
    />
  );
}
