import type { MessageHeader } from '@letterdone/core';
import { useHasOpenTodo } from '../../hooks/useTodos';
import { colours, Icon, Tag } from '../ui';

interface TodoBadgeProps {
  message: MessageHeader;
  label: string;
  /** For a narrow window, where the label would truncate the text that shares its line. */
  iconOnly?: boolean;
}

/** Marks a mail that has an open to-do. */
export function TodoBadge({ message, label, iconOnly = false }: TodoBadgeProps) {
  if (!useHasOpenTodo(message)) return null;
  if (iconOnly)
    return <Icon name="checkbox-outline" size={16} label={label} colour={colours.accent} />;
  return <Tag icon="checkbox-outline" label={label} colour={colours.accent} />;
}
