import { daysBetween, rangeOf, type Day } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme';
import { dayText } from '@/i18n/wording';

interface Props {
  /** In date order. A day that is missing leaves a gap. */
  days: { date: Day; value: number }[];
  textOf: (value: number) => string;
}

const HEIGHT = 72;

export function DayBars({ days, textOf }: Props) {
  const { t } = useTranslation();
  const { butter } = usePalette();
  const first = days[0]?.date;
  const last = days.at(-1)?.date;
  const { max } = rangeOf(days.map((day) => day.value));
  if (!first || !last || max <= 0) return null;

  return (
    <View>
      <View aria-hidden className="border-b border-muted">
        <Svg
          width="100%"
          height={HEIGHT}
          viewBox={`0 0 ${daysBetween(first, last) + 1} 1`}
          preserveAspectRatio="none"
        >
          {days.map(({ date, value }) => (
            <Rect
              key={date}
              x={daysBetween(first, date) + 0.15}
              y={1 - value / max}
              width={0.7}
              height={value / max}
              fill={butter}
            />
          ))}
        </Svg>
      </View>
      <View className="flex-row justify-between">
        {[dayText(t, first), t('reports.highest', { figure: textOf(max) }), dayText(t, last)].map(
          (text, index) => (
            <Text key={index} size="label" tone="muted">
              {text}
            </Text>
          ),
        )}
      </View>
    </View>
  );
}
