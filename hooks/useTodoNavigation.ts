import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { createId } from '../utils/ids';

/** The screens that a to-do leads to. */
export function useTodoNavigation() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openNewTodo: () => navigation.navigate('TodoEdit'),
      openTodo: (todoId: string) => navigation.navigate('TodoEdit', { todoId }, { pop: true }),
      openMessage: (messageId: string) => navigation.navigate('Message', { messageId }),
      openReply: (messageId: string) =>
        navigation.navigate('Compose', { draftId: createId(), mode: 'reply', messageId }),
      openFollowUp: (messageId: string) =>
        navigation.navigate('Compose', { draftId: createId(), mode: 'replyAll', messageId }),
    }),
    [navigation],
  );
}
