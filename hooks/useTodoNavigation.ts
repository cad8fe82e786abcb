import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** The screens that a to-do leads to. */
export function useTodoNavigation() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openNewTodo: () => navigation.navigate('TodoEdit'),
      openTodo: (todoId: string) => navigation.navigate('TodoEdit', { todoId }, { pop: true }),
      openMessage: (messageId: string) => navigation.navigate('Message', { messageId }),
      openReply: (messageId: string) =>
        navigation.navigate('Compose', { mode: 'reply', messageId }),
      openFollowUp: (messageId: string) =>
        navigation.navigate('Compose', { mode: 'replyAll', messageId }),
    }),
    [navigation],
  );
}
