import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** The scrolling part of a screen that is not a list. */
export function Body({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-3 pb-3 pt-1"
    >
      {children}
    </ScrollView>
  );
}
