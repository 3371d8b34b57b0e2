import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Filters and totals that stay above a list. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View className="gap-2 px-3 pb-2">{children}</View>;
}
