import { View } from 'react-native';

type MessageScreenProps = { route: { params: { messageId: string } } };

export function MessageScreen({ route }: MessageScreenProps) {
  return <View key={route.params.messageId} className="flex-1" />;
}
