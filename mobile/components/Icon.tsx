import Ionicons from '@expo/vector-icons/Ionicons';
import type { Colour } from '@/constants/colours';
import { usePalette } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Colour;
}

export function Icon({ name, size = 22, tone = 'ink' }: Props) {
  return <Ionicons name={name} size={size} color={usePalette()[tone]} aria-hidden />;
}
