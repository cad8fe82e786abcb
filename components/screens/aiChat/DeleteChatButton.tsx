import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteChatThread } from '../../../hooks/useChat';
import { useErrorText } from '../../../hooks/useErrorText';
import { Banner, ConfirmDialog, IconButton } from '../../ui';

interface DeleteChatButtonProps {
  threadId: string;
  onDeleted: () => void;
}

export function DeleteChatButton({ threadId, onDeleted }: DeleteChatButtonProps) {
  const { t } = useTranslation(['ai', 'common']);
  const getErrorText = useErrorText();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending, error, reset } = useDeleteChatThread();
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('chat.delete')}
        onPress={() => {
          reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        title={t('chat.deleteTitle')}
        message={t('chat.deleteMessage')}
        confirmLabel={t('common:delete')}
        busy={isPending}
        onConfirm={() => mutate(threadId, { onSuccess: onDeleted })}
        onCancel={() => setIsConfirming(false)}
      >
        {error && <Banner tone="danger" {...getErrorText(error)} />}
      </ConfirmDialog>
    </>
  );
}
