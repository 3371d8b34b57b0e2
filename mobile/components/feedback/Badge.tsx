import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { TINTS, type Tone } from './tones';

export function Badge({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2 py-px ${TINTS[tone]}`}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text size="label" bold tone={tone}>
        {label}
      </Text>
    </View>
  );
}
