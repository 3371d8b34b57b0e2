import { View } from 'react-native';
import { Text } from '../Text';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | null | undefined | false;
  isMain?: boolean;
}

/** Labels with their values, one under another. */
export function Facts({ facts }: { facts: Fact[] }) {
  const shown = facts.filter((fact) => fact.value);
  if (shown.length === 0) return null;
  return (
    <View className="gap-2 rounded-2xl border border-line p-3">
      {shown.map(({ label, value, isMain }, index) => (
        <View key={index} className="flex-row items-center justify-between gap-4">
          <Text size="small" tone={isMain ? 'ink' : 'muted'} bold={isMain} className="max-w-[65%]">
            {label}
          </Text>
          <Text
            size={isMain ? 'figure' : 'body'}
            tone={isMain ? 'plum' : 'ink'}
            bold
            className="shrink text-right"
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A few totals side by side. */
export function Figures({ facts }: { facts: Fact[] }) {
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-x-2 rounded-2xl bg-cream px-3 py-1">
      {facts.map(({ label, value, isMain }, index) => (
        <View key={index}>
          <Text size="label" tone="muted">
            {label}
          </Text>
          <Text size="small" tone={isMain ? 'plum' : 'ink'} bold>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
