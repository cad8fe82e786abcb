import { View } from 'react-native';
import { colours, Icon } from '../../ui';

export function AppLogo() {
  return (
    <View className="h-[84px] w-[84px] items-center justify-center self-center rounded-3xl bg-accent-strong">
      <Icon name="mail-outline" size={48} colour={colours.white} />
      <View className="absolute bottom-2.5 right-2 h-7 w-7 items-center justify-center rounded-full bg-accent-strong">
        <Icon name="checkmark-circle" size={27} colour={colours.white} />
      </View>
    </View>
  );
}
