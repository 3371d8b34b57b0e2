import { vars } from 'nativewind';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { PALETTES } from '@/constants/colours';

export const SchemeContext = createContext<keyof typeof PALETTES>('light');

/** For the few props that take a colour value in place of a class. */
export const usePalette = () => PALETTES[use(SchemeContext)];

const toVariables = (palette: Record<string, string>) =>
  vars(Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${name}`, value])));

const VARIABLES = { light: toVariables(PALETTES.light), dark: toVariables(PALETTES.dark) };

/** Gives colour classes their values. A modal needs its own, since it is drawn outside the root. */
export function Themed({ className, children }: { className: string; children: ReactNode }) {
  return (
    <View className={className} style={VARIABLES[use(SchemeContext)]}>
      {children}
    </View>
  );
}
