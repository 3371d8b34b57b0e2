import { formatReading, formatRupees, type TypedReading } from '@dohani/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { readingsText } from '@/i18n/wording';
import type { DraftView } from './draft';

// What the form shows beside its fields. Each is redrawn only when its own figure changes.

const NOTHING_YET = '—';

type MilkmanProps = Pick<DraftView, 'milkman' | 'last' | 'mayDeliver'> & {
  code: string;
  onFind: () => Promise<void>;
};

export const MilkmanLine = memo(function MilkmanLine({
  code,
  milkman,
  last,
  mayDeliver,
  onFind,
}: MilkmanProps) {
  const { t } = useTranslation();
  const history = last
    ? t('collect.last', { readings: readingsText(t, last) })
    : t('collect.firstEntry');
  return (
    <>
      <View aria-live="polite" className="flex-1">
        {milkman ? (
          <>
            <Text size="title" bold numberOfLines={1}>
              {milkman.name}
            </Text>
            <Text size="label" tone={mayDeliver ? 'muted' : 'bad'} numberOfLines={1}>
              {mayDeliver ? history : t('collect.inactive')}
            </Text>
          </>
        ) : (
          <Text size="small" tone={code ? 'bad' : 'muted'}>
            {code ? t('collect.unknownCode', { code }) : t('collect.typeCode')}
          </Text>
        )}
      </View>
      <RoundButton icon="search-outline" label={t('collect.findMilkman')} onPress={onFind} />
    </>
  );
});

interface ReadingProps {
  name: TypedReading;
  value: number | undefined;
  /** Given when this reading can be typed in place of the other. */
  onSwap?: () => void;
}

export const DerivedReading = memo(function DerivedReading({ name, value, onSwap }: ReadingProps) {
  const { t } = useTranslation();
  const reading = t(`milk.${name}`);
  const figure = (
    <View className="h-[54px] pl-3 pt-1">
      <View className="flex-row items-center gap-1">
        <Text size="label" tone="muted">
          {reading}
        </Text>
        {onSwap && <Icon name="create-outline" size={11} tone="muted" />}
      </View>
      <Text size="figure" bold>
        {value === undefined ? NOTHING_YET : formatReading(value)}
      </Text>
    </View>
  );
  if (!onSwap) return figure;
  return (
    <Pressable
      role="button"
      accessibilityHint={t('collect.typeInstead', { reading })}
      onPress={onSwap}
      className="active:opacity-60"
    >
      {figure}
    </Pressable>
  );
});

export const Amount = memo(function Amount({ amount }: { amount: number | null }) {
  const { t } = useTranslation();
  return (
    <View className="pl-1 pt-1">
      <Text size="label" tone="muted">
        {t('common.amount')}
      </Text>
      <Text
        bold
        size={(amount ?? 0) < 10_000 ? 'figure' : 'small'}
        tone="plum"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount === null ? NOTHING_YET : formatRupees(amount)}
      </Text>
    </View>
  );
});
