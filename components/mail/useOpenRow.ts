import type { MessageHeader } from '@letterdone/core';
import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import { useOpenCompose } from '../compose/useOpenCompose';
import type { StackScreenProps } from '../navigation/routes';
import { useIsWideScreen } from '../ui/useIsWideScreen';

/** Inbox has the same `message` parameter. */
type ListScreenProps = StackScreenProps<'Search'>;

/** Opens rows in the reading pane on a wide screen, and on a screen of their own otherwise. */
export function useOpenRow() {
  const navigation = useNavigation<ListScreenProps['navigation']>();
  const paneMessageId = useRoute<ListScreenProps['route']>().params?.message;
  const hasPane = useIsWideScreen();
  const openCompose = useOpenCompose();

  // Keeps the message open when a tablet rotates, or a wide window's address opens on a phone.
  useFocusEffect(
    useCallback(() => {
      if (hasPane || !paneMessageId) return;
      navigation.setParams({ message: undefined });
      navigation.navigate('Message', { messageId: paneMessageId });
    }, [navigation, hasPane, paneMessageId]),
  );

  const openRow = useCallback(
    ({ id: messageId, folder }: MessageHeader) => {
      if (folder === 'drafts') openCompose({ mode: 'draft', messageId });
      else if (hasPane) navigation.setParams({ message: messageId });
      else navigation.navigate('Message', { messageId });
    },
    [navigation, hasPane, openCompose],
  );

  return {
    hasPane,
    paneMessageId,
    openRow,
    closePane: () => navigation.setParams({ message: undefined }),
  };
}
