import type { StackScreenProps } from '../../navigation/routes';
import { ReadingPane } from './ReadingPane';

export function MessageScreen({ route, navigation }: StackScreenProps<'Message'>) {
  const { messageId } = route.params;
  return <ReadingPane key={messageId} messageId={messageId} onClose={() => navigation.goBack()} />;
}
