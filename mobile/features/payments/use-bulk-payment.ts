import {
  amountField,
  formatRate,
  sum,
  type MilkmanBalance,
  type PaymentMode,
} from '@dohani/domain';
import { useState } from 'react';
import { useRecordId } from '@/components/forms/use-record-id';
import { useServices, useToday } from '@/store/hooks';
import { useBalancesQuery } from '../ledgers/queries';
import { usePayAllMutation } from './queries';

type Choice = Partial<{ isTicked: boolean; text: string }>;

const amountRule = amountField();

function shareOf({ milkmanId, balance }: MilkmanBalance, { isTicked = true, text }: Choice = {}) {
  const typed = text !== undefined && amountRule.isValidSync(text) ? amountRule.cast(text) : null;
  return {
    milkmanId,
    balance,
    isTicked,
    text: text ?? formatRate(balance),
    amount: text === undefined ? balance : typed,
  };
}

export type Share = ReturnType<typeof shareOf>;

/** Everyone with a balance starts ticked, for the whole of it. */
export function useBulkPayment() {
  const { device } = useServices();
  const balances = useBalancesQuery();
  const [payAll] = usePayAllMutation();
  const [mode, setMode] = useState<PaymentMode>('cash');
  const [date, setDate] = useState(useToday());
  const [choices, setChoices] = useState<Record<string, Choice>>({});
  // The ids last as long as the screen, so that a retry after a lost answer pays nobody twice.
  const batchId = useRecordId();
  const [paymentIds] = useState(() => new Map<string, string>());

  const shares = balances.currentData?.items
    .filter(({ balance }) => balance > 0)
    .map((owed) => shareOf(owed, choices[owed.milkmanId]));
  const ticked = shares?.filter((share) => share.isTicked) ?? [];

  function choose(chosen: Share[], choice: Choice) {
    const changes = chosen.map(
      ({ milkmanId }) => [milkmanId, { ...choices[milkmanId], ...choice }] as const,
    );
    setChoices({ ...choices, ...Object.fromEntries(changes) });
  }

  function pay() {
    const payments = ticked.map(({ milkmanId, amount, balance }) => {
      const id = paymentIds.get(milkmanId) ?? device.newId();
      paymentIds.set(milkmanId, id);
      return { id, partyId: milkmanId, amount: amount ?? 0, balance };
    });
    return payAll({ batchId, date, mode, payments }).unwrap();
  }

  return {
    query: { ...balances, currentData: shares },
    shares: shares ?? [],
    ticked,
    total: sum(ticked.map((share) => share.amount ?? 0)),
    isValid: ticked.length > 0 && ticked.every((share) => share.amount !== null),
    isChanged: Object.keys(choices).length > 0,
    mode: { value: mode, onChange: setMode },
    date: { value: date, onChange: setDate },
    choose,
    pay,
  };
}
