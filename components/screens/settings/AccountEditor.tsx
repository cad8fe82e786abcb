import { accountChangesSchema, type MailAccount } from '@letterdone/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useUpdateAccount, type AccountChanges } from '../../../hooks/useAccounts';
import { showErrorToast } from '../../../services/api/errorText';
import { showToast } from '../../../utils/toast';
import { DiscardGuard } from '../../navigation/DiscardGuard';
import { ReauthBanner } from '../../settings/ReauthBanner';
import { ScreenFrame, ScreenScroll, TextButton, TextField } from '../../ui';
import { AccountConnection } from './AccountConnection';
import { ColourPicker } from './ColourPicker';
import { RemoveAccountButton } from './RemoveAccountButton';

interface AccountEditorProps {
  account: MailAccount;
  otherAccounts: MailAccount[];
  onBack: () => void;
}

export function AccountEditor({ account, otherAccounts, onBack }: AccountEditorProps) {
  const { t } = useTranslation(['accounts', 'common']);
  const { mutate: updateAccount, isPending } = useUpdateAccount(account.id);
  const [edits, setEdits] = useState<AccountChanges>({});
  const values = { ...account, ...edits };
  const hasChanges = accountChangesSchema
    .keyof()
    .options.some((name) => values[name] !== account[name]);
  const { data: changes, error: validationError } = accountChangesSchema.safeParse(edits);

  function getFieldProps(name: 'displayName' | 'senderName' | 'signature') {
    const isInvalid = validationError?.issues.some(({ path }) => path[0] === name);
    return {
      label: t(`edit.${name}.label`),
      hint: t(`edit.${name}.hint`),
      error: isInvalid ? t(`edit.${name}.invalid`) : undefined,
      value: values[name],
      readOnly: isPending,
      onChangeText: (text: string) => setEdits({ ...edits, [name]: text }),
    };
  }

  function saveChanges() {
    if (!changes) return;
    Keyboard.dismiss();
    updateAccount(changes, {
      onSuccess: () => {
        setEdits({});
        showToast({ title: t('edit.saved') });
      },
      onError: showErrorToast,
    });
  }

  return (
    <ScreenFrame
      title={account.displayName}
      subtitle={account.address}
      actions={
        hasChanges && (
          <TextButton
            pill
            label={t('common:save')}
            busy={isPending}
            disabled={!changes}
            onPress={saveChanges}
          />
        )
      }
      onBack={onBack}
    >
      <ScreenScroll className="gap-3 pt-2">
        <ReauthBanner accountId={account.id} />
        <TextField {...getFieldProps('displayName')} />
        <ColourPicker
          value={values.colour}
          usedColours={otherAccounts.map(({ colour }) => colour)}
          onChange={(colour) => setEdits({ ...edits, colour })}
        />
        <TextField {...getFieldProps('senderName')} autoComplete="name" autoCapitalize="words" />
        <TextField {...getFieldProps('signature')} multiline />
        <AccountConnection account={account} />
        <RemoveAccountButton account={account} />
      </ScreenScroll>
      <DiscardGuard hasUnsavedChanges={hasChanges} />
    </ScreenFrame>
  );
}
