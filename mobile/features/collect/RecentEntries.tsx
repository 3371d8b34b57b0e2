import { formatRupees, type Collection } from '@dohani/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { Icon } from '@/components/Icon';
import { useGo } from '@/components/navigation/use-go';
import { Text } from '@/components/Text';
import { dotted, milkmanText, readingsText } from '@/i18n/wording';
import { useMilkmanLabel } from '../milkmen/queries';
import { usePrintEntry } from '../printing/use-print-entry';

/** As many as the tallest phone has room for. The register has the rest. */
const SHOWN = 6;

export function RecentEntries({ entries }: { entries: Collection[] }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {entries.slice(0, SHOWN).map((entry) => (
        <RecentEntry key={entry.id} {...entry} />
      ))}
    </ScrollView>
  );
}

const RecentEntry = memo(function RecentEntry(entry: Collection) {
  const { t } = useTranslation();
  const go = useGo();
  const printEntry = usePrintEntry();
  const { code, title: name } = useMilkmanLabel()(entry.milkmanId);
  return (
    <View className="mx-3 flex-row items-center gap-2 border-t border-line py-1">
      <Icon name="checkmark" tone="good" />
      <View className="flex-1">
        <Text size="small" bold numberOfLines={1}>
          {milkmanText({ code, name })}
        </Text>
        <Text size="label" tone="muted" numberOfLines={1}>
          {dotted(readingsText(t, entry), formatRupees(entry.amount))}
        </Text>
      </View>
      <RoundButton
        icon="create-outline"
        label={t('collect.correct', { name })}
        onPress={() => go.navigate('Entry', { id: entry.id })}
      />
      <RoundButton
        icon="print-outline"
        label={t('printers.printSlip')}
        onPress={() => printEntry(entry)}
      />
    </View>
  );
});
