import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { useHasOpenTodo } from '../../hooks/useTodos';
import { colours, Tag } from '../ui';

interface TodoBadgeProps {
  message: MessageHeader;
}

/** Marks a mail that has an open to-do. */
export function TodoBadge({ message }: TodoBadgeProps) {
  const { t } = useTranslation('todos');
  const hasOpenTodo = useHasOpenTodo(message);
  if (!hasOpenTodo) return null;
  return <Tag icon="checkbox-outline" label={t('badge')} colour={colours.accent} />;
}
