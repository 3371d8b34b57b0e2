import { formatRate, formatReading, type CellPlace } from '@dohani/domain';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme';

export const CELL_WIDTH = 58;
export const CELL_HEIGHT = 48;
export const HEAD_WIDTH = 46;
export const HEAD_HEIGHT = 40;

const GAP = 2;
const box = (left: number, top: number, width: number, height: number) =>
  ({
    position: 'absolute',
    left,
    top,
    width: width - GAP,
    height: height - GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  }) as const;

interface HeadProps {
  step: number;
  at: number;
  side: 'top' | 'left';
  isSelected: boolean;
}

export const HeadCell = memo(function HeadCell({ step, at, side, isSelected }: HeadProps) {
  const { butter, field } = usePalette();
  const place =
    side === 'top' ? box(at, 0, CELL_WIDTH, HEAD_HEIGHT) : box(0, at, HEAD_WIDTH, CELL_HEIGHT);
  return (
    <View style={[place, { backgroundColor: isSelected ? butter : field }]}>
      <Text size="small" bold tone={isSelected ? 'soot' : 'ink'}>
        {formatReading(step)}
      </Text>
    </View>
  );
});

interface RateProps extends CellPlace {
  left: number;
  top: number;
  rate: number | undefined;
  /** From 0 for the lowest rate to 1 for the highest. */
  richness: number;
  name: string;
  isSelected: boolean;
  isDoubted: boolean;
  onSelect: (place: CellPlace) => void;
}

export const RateCellView = memo(function RateCellView({
  fat,
  col,
  left,
  top,
  rate,
  richness,
  name,
  isSelected,
  isDoubted,
  onSelect,
}: RateProps) {
  const palette = usePalette();
  const opacity = Math.round(16 + richness * 72).toString(16);
  const text = rate === undefined ? '—' : formatRate(rate);
  const look = {
    backgroundColor: isDoubted ? palette['caution-tint'] : palette.butter + opacity,
    borderColor: isSelected ? palette.ink : palette.caution,
    borderWidth: isSelected || isDoubted ? 2 : 0,
  };
  return (
    <Pressable
      role="button"
      aria-label={`${name}: ${text}`}
      onPress={() => onSelect({ fat, col })}
      style={[box(left, top, CELL_WIDTH, CELL_HEIGHT), look]}
    >
      <Text
        size="small"
        bold={isSelected || isDoubted}
        tone={isDoubted ? 'caution' : 'ink'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {text}
      </Text>
    </Pressable>
  );
});
