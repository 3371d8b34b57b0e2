import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useAction, type Action } from '../buttons/use-action';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
}

/** What a form hands to any field. */
export interface FieldProps<Value> extends LabelledProps {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function Labelled({
  label,
  hint,
  error,
  children,
}: LabelledProps & { children: ReactNode }) {
  return (
    <View className="gap-1">
      <Text size="small" tone="muted" className="px-1">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" size="small" tone="bad" className="px-1">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text size="label" tone="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

interface PillProps {
  text: string;
  icon: IconName;
  isBlank?: boolean;
}

/** How a field looks when its value is picked, not typed. */
export function Pill({ text, icon, isBlank }: PillProps) {
  return (
    <View className="min-h-[50px] flex-row items-center gap-1 rounded-full bg-field pl-4 pr-3">
      <Text tone={isBlank ? 'muted' : 'ink'} numberOfLines={2} className="flex-1">
        {text}
      </Text>
      <Icon name={icon} size={18} />
    </View>
  );
}

export function PillButton({
  label,
  onPress,
  ...pill
}: PillProps & { label: string; onPress: Action }) {
  const { run } = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${pill.text}`}
      onPress={run}
      className="active:opacity-70"
    >
      <Pill {...pill} />
    </Pressable>
  );
}
