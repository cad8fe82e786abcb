import { View } from 'react-native';

export function InboxScreen() {
  return <View className="flex-1" />;
}
