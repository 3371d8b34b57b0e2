import { Pressable, View } from 'react-native';
import { Text } from '../Text';
import type { FieldProps } from './Labelled';

export function SwitchField({ label, hint, value, onChange }: FieldProps<boolean>) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3 px-1 active:opacity-70"
    >
      <View className="flex-1">
        <Text>{label}</Text>
        {hint ? (
          <Text size="label" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <View
        className={`w-[52px] rounded-full p-1 ${value ? 'items-end bg-butter' : 'items-start bg-line'}`}
      >
        <View className={`h-6 w-6 rounded-full ${value ? 'bg-soot' : 'bg-muted'}`} />
      </View>
    </Pressable>
  );
}
