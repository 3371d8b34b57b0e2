import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

export function Row({ children }: { children: ReactNode }) {
  return <View className="flex-row items-center gap-2">{children}</View>;
}

/** Fields side by side, in equal widths. */
export function Columns({ children }: { children: ReactNode }) {
  return (
    <View className="flex-row gap-2">
      {Children.map(children, (child) => child && <View className="flex-1">{child}</View>)}
    </View>
  );
}
