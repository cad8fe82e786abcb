import type { MessageHeader } from '@letterdone/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { getRowKey } from '../utils/messageFilter';

const NO_KEYS: ReadonlySet<string> = new Set();

export type RowSelection = ReturnType<typeof useRowSelection>;

/** A selection among `rows`. A row that leaves the list leaves the selection. */
export function useRowSelection(rows: MessageHeader[]) {
  const [selectedKeys, setSelectedKeys] = useState(NO_KEYS);
  const selectedRows = useMemo(
    () => rows.filter((row) => selectedKeys.has(getRowKey(row))),
    [rows, selectedKeys],
  );
  if (selectedRows.length < selectedKeys.size)
    setSelectedKeys(new Set(selectedRows.map(getRowKey)));

  const toggleRow = useCallback((row: MessageHeader) => {
    setSelectedKeys((keys) => {
      const nextKeys = new Set(keys);
      if (!nextKeys.delete(getRowKey(row))) nextKeys.add(getRowKey(row));
      return nextKeys;
    });
  }, []);

  const isSelecting = selectedRows.length > 0;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedKeys(NO_KEYS);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    selectedKeys,
    selectedRows,
    toggleRow,
    selectAll: () => setSelectedKeys(new Set(rows.map(getRowKey))),
    clearSelection: () => setSelectedKeys(NO_KEYS),
  };
}
