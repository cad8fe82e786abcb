import { endpoints } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow, Panel, TextButton, TextField } from '../../ui';

const nameSchema = endpoints.createFolder.body.shape.name;

interface NewFolderOptionProps {
  label: string;
  onSubmit: (name: string) => void;
}

/** A row that turns into a form for the name. */
export function NewFolderOption({ label, onSubmit }: NewFolderOptionProps) {
  const { t } = useTranslation('mail', { keyPrefix: 'newFolder' });
  const [isEditing, setIsEditing] = useState(false);
  const [name, setName] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const validName = nameSchema.safeParse(name).data;

  function submitName() {
    setWasSubmitted(true);
    if (validName) onSubmit(validName);
  }

  if (!isEditing) return <OptionRow icon="add" label={label} onPress={() => setIsEditing(true)} />;
  return (
    <Panel className="gap-3">
      <TextField
        autoFocus
        label={label}
        placeholder={t('name')}
        value={name}
        error={wasSubmitted && !validName ? t('invalid') : undefined}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <TextButton label={t('create')} onPress={submitName} />
    </Panel>
  );
}
