import type { MessageHeader } from '@letterdone/core';
import { useState } from 'react';
import { getRowKey, getRowMessageIds } from '../utils/messageFilter';

/**
 * The row that keyboard commands apply to: the open one, or else the one last moved to.
 * When that row leaves the list, the cursor passes to the row that takes its index.
 */
export function useRowCursor(rows: MessageHeader[], openMessageId: string | undefined) {
  const [cursor, setCursor] = useState<{ key: string; index: number }>();

  function findCursorIndex(): number {
    const openIndex = openMessageId
      ? rows.findIndex((row) => getRowMessageIds(row).includes(openMessageId))
      : -1;
    if (openIndex >= 0 || !cursor) return openIndex;
    const keyIndex = rows.findIndex((row) => getRowKey(row) === cursor.key);
    return keyIndex >= 0 ? keyIndex : Math.min(cursor.index, rows.length - 1);
  }

  const index = findCursorIndex();
  const row = rows[index];
  if (row && (cursor?.key !== getRowKey(row) || cursor.index !== index))
    setCursor({ key: getRowKey(row), index });
  const isRowOpen =
    row !== undefined &&
    openMessageId !== undefined &&
    getRowMessageIds(row).includes(openMessageId);

  /** Returns the row that the cursor moved to, or undefined at either end of the list. */
  function moveCursor(step: 1 | -1): MessageHeader | undefined {
    // An open message that has left the list, such as under the unread filter, precedes `row`.
    const isBeforeRow = openMessageId !== undefined && !isRowOpen && step === 1;
    const nextIndex = Math.max(index + (isBeforeRow ? 0 : step), row ? -1 : 0);
    const nextRow = rows[nextIndex];
    if (nextRow) setCursor({ key: getRowKey(nextRow), index: nextIndex });
    return nextRow;
  }

  return { cursorRow: openMessageId === undefined || isRowOpen ? row : undefined, moveCursor };
}
