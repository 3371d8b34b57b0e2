import { formatRupees, shiftKey, type Collection } from '@dohani/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useConfirmDelete } from '@/components/dialogs/use-confirm';
import { Loaded } from '@/components/feedback/Loaded';
import { Notice } from '@/components/feedback/Notice';
import { Body } from '@/components/layout/Body';
import { Facts } from '@/components/layout/Facts';
import { LoadedScreen, Screen } from '@/components/layout/Screen';
import { Toolbar } from '@/components/layout/Toolbar';
import { useGo } from '@/components/navigation/use-go';
import { useLeaveGuard } from '@/components/navigation/use-leave-guard';
import type { ScreenProps } from '@/constants/screens';
import { useServices } from '@/store/hooks';
import { differs, draftOf } from '../entry-form/draft';
import { EntryForm } from '../entry-form/EntryForm';
import { ShiftChip } from '../entry-form/ShiftChip';
import { useCounter, type Counter } from '../entry-form/use-counter';
import { useMilkmanLabel } from '../milkmen/queries';
import { usePrintEntry } from '../printing/use-print-entry';
import { useEntryFacts, useShowHistory } from './EntryHistory';
import { useEntryQuery } from './queries';

export function EntryScreen({ route }: ScreenProps<'Entry'>) {
  const { t } = useTranslation();
  return (
    <LoadedScreen title={t('register.entry')} query={useEntryQuery(route.params.id)}>
      {(entry) =>
        entry.finalBillNumber ? <LockedEntry entry={entry} /> : <OpenEntry entry={entry} />
      }
    </LoadedScreen>
  );
}

function HistoryButton({ entry }: { entry: Collection }) {
  const { t } = useTranslation();
  const showHistory = useShowHistory();
  return (
    <RoundButton
      icon="time-outline"
      label={t('register.history')}
      onPress={() => showHistory(entry.id)}
    />
  );
}

function LockedEntry({ entry }: { entry: Collection }) {
  const { t } = useTranslation();
  const printEntry = usePrintEntry();
  return (
    <Screen
      title={t('register.entry')}
      action={<HistoryButton entry={entry} />}
      footer={
        <Button
          look="outline"
          icon="print-outline"
          label={t('printers.printSlip')}
          onPress={() => printEntry(entry)}
        />
      }
    >
      <Body>
        <Notice
          icon="lock-closed-outline"
          text={t('problems.entry_in_final_bill', { billNumber: entry.finalBillNumber })}
        />
        <Facts facts={Object.values(useEntryFacts()(entry))} />
      </Body>
    </Screen>
  );
}

/** When another phone changes the entry, the form starts again, or it would write the old values back. */
function OpenEntry({ entry }: { entry: Collection }) {
  const [versionOpened] = useState(entry.updatedAt);
  return (
    <Correction
      key={entry.updatedAt}
      entry={entry}
      hasChanged={entry.updatedAt !== versionOpened}
    />
  );
}

function Correction({ entry, hasChanged }: { entry: Collection; hasChanged: boolean }) {
  const { t } = useTranslation();
  const { sync, session } = useServices();
  const go = useGo();
  const printEntry = usePrintEntry();
  const confirmDelete = useConfirmDelete();
  const { title: name } = useMilkmanLabel()(entry.milkmanId);
  const [when, setWhen] = useState({ date: entry.date, shift: entry.shift });
  const [isRetyped, setIsRetyped] = useState(false);
  const allowLeaving = useLeaveGuard(isRetyped || shiftKey(when) !== shiftKey(entry));

  function leave() {
    allowLeaving();
    go.goBack();
  }

  async function remove() {
    if (
      !(await confirmDelete(
        t('register.deleteMessage', { name, amount: formatRupees(entry.amount) }),
      ))
    )
      return;
    await sync().save('collection', { ...entry, deletedAt: session.clock.now().toISOString() });
    leave();
  }

  function drawForm(counter: Counter) {
    const initial = draftOf(entry, counter.milkmen);
    return (
      <EntryForm
        counter={counter}
        initial={initial}
        onSaved={leave}
        onDraft={(draft) => setIsRetyped(differs(draft, initial))}
      >
        <Toolbar>
          {hasChanged && <Notice text={t('register.changedMeanwhile')} />}
          {entry.deletedAt ? <Notice text={t('register.isDeleted')} /> : null}
        </Toolbar>
      </EntryForm>
    );
  }

  return (
    <Screen title={t('register.correctEntry')} action={<HistoryButton entry={entry} />}>
      <View className="flex-row gap-2 px-3">
        <ShiftChip value={when} onChange={setWhen} />
        <View className="grow" />
        <RoundButton
          icon="print-outline"
          label={t('printers.printSlip')}
          disabled={isRetyped}
          onPress={() => printEntry(entry)}
        />
        <RoundButton icon="trash-outline" label={t('common.delete')} onPress={remove} />
      </View>
      <Loaded query={useCounter(when, entry)}>{drawForm}</Loaded>
    </Screen>
  );
}
