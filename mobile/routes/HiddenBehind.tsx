import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/**
 * On the web, hides a covered screen and keeps its size. The stack's own way is `display: none`,
 * under which a list measures its rows as empty and loses its place.
 */
export function HiddenBehind({ children }: { children: ReactNode }) {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}
