import type { MessageHeader } from '@letterdone/core';
import { useTranslation } from 'react-i18next';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useHasOpenTodo } from '../../hooks/useTodos';
import { colours, Icon, Tag } from '../ui';

interface TodoBadgeProps {
  message: MessageHeader;
}

/** Marks a mail that has an open to-do. */
export function TodoBadge({ message }: TodoBadgeProps) {
  const { t } = useTranslation('todos');
  const hasOpenTodo = useHasOpenTodo(message);
  const isNarrowWindow = useIsNarrowWindow();

  if (!hasOpenTodo) return null;
  // The label would truncate the text that shares its line.
  if (isNarrowWindow) {
    return <Icon name="checkbox-outline" size={16} label={t('badge')} colour={colours.accent} />;
  }
  return <Tag icon="checkbox-outline" label={t('badge')} colour={colours.accent} />;
}
