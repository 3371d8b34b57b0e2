import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps) {
  return (
    <View className="grow justify-center gap-2 px-6 py-8">
      <View className="mb-2 h-24 w-24 items-center justify-center self-center rounded-full bg-cream">
        <Icon name={icon} size={44} />
      </View>
      <Text role="heading" size="figure" bold className="text-center">
        {title}
      </Text>
      {hint ? (
        <Text size="small" tone="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
      <View className="mt-3 gap-3">{children}</View>
    </View>
  );
}
