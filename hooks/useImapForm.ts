import type { ImapAccountInput } from '@letterdone/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  completeImapForm,
  parseImapForm,
  type ImapFormValues,
  type ImapTextFieldName,
} from '../utils/imapForm';

export type ImapForm = ReturnType<typeof useImapForm>;

/** Holds only what the user typed, so that a changed address never overwrites an edited field. */
export function useImapForm() {
  const { t } = useTranslation('accounts');
  const [edits, setEdits] = useState<Partial<ImapFormValues>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const inputsRef = useRef<Partial<Record<ImapTextFieldName, TextInput | null>>>({});
  const values = completeImapForm(edits);
  const { input, invalidFields } = parseImapForm(values);

  function updateValues(changes: Partial<ImapFormValues>) {
    setEdits((currentEdits) => ({ ...currentEdits, ...changes }));
  }

  /** The TextField props of `name`. The return key moves the focus to `nextName`. */
  function getFieldProps(name: ImapTextFieldName, nextName?: ImapTextFieldName) {
    return {
      ref: (textInput: TextInput | null) => {
        inputsRef.current[name] = textInput;
      },
      label: t(`fields.${name}.label`),
      value: values[name],
      error: wasSubmitted && invalidFields.includes(name) ? t(`fields.${name}.invalid`) : undefined,
      autoCapitalize: 'none',
      autoCorrect: false,
      enterKeyHint: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onChangeText: (text: string) => updateValues({ [name]: text }),
      onSubmitEditing: () => nextName && inputsRef.current[nextName]?.focus(),
    } as const;
  }

  /** Returns the request body, or shows the errors and focuses the first invalid field. */
  function validateForm(): ImapAccountInput | undefined {
    setWasSubmitted(true);
    if (invalidFields[0]) inputsRef.current[invalidFields[0]]?.focus();
    return input;
  }

  const hasTypedText = Object.values(edits).some(
    (value) => typeof value === 'string' && value !== '',
  );
  return { values, hasTypedText, updateValues, getFieldProps, validateForm };
}
