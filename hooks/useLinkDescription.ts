import type { TodoLink } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { isSentCopyPending } from '../services/todos/waitingTodos';
import type { DeviceTodo } from '../store/todos';
import { useAccounts } from './useAccounts';

/** The words for the source mail of `todo`. `unavailableText` is null while the mail can be opened. */
export function useLinkDescription(todo: DeviceTodo, link: TodoLink) {
  const { t } = useTranslation('todos');
  const accounts = useAccounts().data;
  const account = accounts?.find(({ id }) => id === link.accountId);
  const isAccountRemoved = accounts !== undefined && !account;
  const isOwnMail = todo.waiting || link.from.toLowerCase() === account?.address;

  function getUnavailableText() {
    if (link.available) return null;
    return isSentCopyPending(todo) && !isAccountRemoved
      ? t('waiting.sentCopyPending')
      : t('emailUnavailable');
  }

  return {
    accountColour: account?.colour,
    sender: isOwnMail ? t('me') : link.fromName || link.from || t('unknownSender'),
    replySender: link.reply?.fromName || link.reply?.from || t('unknownSender'),
    subject: link.subject || t('noSubject'),
    unavailableText: getUnavailableText(),
  };
}
