import { totalsOf } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Loaded } from '@/components/feedback/Loaded';
import { Frame } from '@/components/layout/Screen';
import { useGo } from '@/components/navigation/use-go';
import { Text } from '@/components/Text';
import { shiftText } from '@/i18n/wording';
import { useCan, useSetting } from '@/store/hooks';
import { EntryForm } from '../entry-form/EntryForm';
import { ShiftChip, useAskShift } from '../entry-form/ShiftChip';
import { useCounter, type Counter } from '../entry-form/use-counter';
import { usePrintEntry } from '../printing/use-print-entry';
import { useLookup } from '../rate-charts/LookupSheet';
import { MilkTotalsBar } from '../register/MilkTotalsBar';
import { SyncBadge } from '../sync/SyncBadge';
import { RecentEntries } from './RecentEntries';
import { useCounterShift } from './use-counter-shift';
import { useStayAwake } from './use-stay-awake';

export function CollectScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const lookUp = useLookup();
  const printEntry = usePrintEntry();
  const [printer] = useSetting('printer');
  const [printsEverySlip] = useSetting('printsEverySlip');
  const shift = useCounterShift();
  const { when } = shift;
  const query = useCounter(when);
  const askShift = useAskShift({ value: when, onChange: shift.choose });
  useStayAwake();

  function drawCounter(counter: Counter) {
    if (counter.milkmen.length === 0) return <NoMilkmen />;
    if (shift.needsDate) {
      return (
        <EmptyState
          icon="calendar-outline"
          title={t('collect.clockInDoubt')}
          hint={t('collect.clockInDoubtHint')}
        >
          <Button label={t('collect.chooseShift')} onPress={askShift} />
        </EmptyState>
      );
    }
    return (
      <>
        <Pressable
          role="button"
          accessibilityHint={t('collect.summary')}
          onPress={() => go.navigate('ShiftSummary', when)}
          className="px-3 active:opacity-70"
        >
          <MilkTotalsBar totals={totalsOf(counter.shiftEntries)} />
        </Pressable>
        {shift.firstDraft && (
          <EntryForm
            counter={counter}
            initial={shift.firstDraft}
            onDraft={shift.onDraft}
            onSaved={(entry) => printer && printsEverySlip && printEntry(entry)}
          >
            <RecentEntries entries={counter.shiftEntries} />
          </EntryForm>
        )}
      </>
    );
  }

  return (
    <Frame isTab>
      <View className="h-14 flex-row items-center gap-1 px-3">
        <ShiftChip value={when} onChange={shift.choose} isSet={!shift.isCurrent} />
        <View className="-mr-1 grow" />
        <SyncBadge />
        <RoundButton
          icon="calculator-outline"
          label={t('charts.lookup.title')}
          onPress={() => query.currentData && lookUp(query.currentData.charts)}
        />
        <RoundButton
          icon="list-outline"
          label={t('register.title')}
          onPress={() => go.navigate('Register')}
        />
      </View>
      {!shift.isCurrent && (
        <Text
          role="alert"
          size="label"
          bold
          tone="caution"
          className="mb-1 bg-caution-tint text-center"
        >
          {t('collect.otherShift', { shift: shiftText(t, when) })}
        </Text>
      )}
      <Loaded query={query}>{drawCounter}</Loaded>
    </Frame>
  );
}

function NoMilkmen() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <EmptyState icon="water-outline" title={t('milkmen.empty')} hint={t('milkmen.emptyHint')}>
      <Button icon="add" label={t('milkmen.add')} onPress={() => go.navigate('MilkmanForm')} />
      {useCan('editCharts') && (
        <Button
          look="outline"
          label={t('chartImport.title')}
          onPress={() => go.navigate('ImportChart')}
        />
      )}
    </EmptyState>
  );
}
