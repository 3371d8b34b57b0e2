import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

export function SheetBody({ children }: { children: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-3 pb-3">{children}</View>
    </ScrollView>
  );
}
