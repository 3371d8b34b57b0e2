import {
  actionBetween,
  formatRupees,
  isWithin,
  USUAL_RATE_RANGE,
  type Collection,
} from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { useChoose } from '@/components/dialogs/use-choose';
import { useConfirm } from '@/components/dialogs/use-confirm';
import { litresText } from '@/i18n/wording';
import { useServices } from '@/store/hooks';
import { cellText } from '../rate-charts/chart-wording';
import type { Draft, DraftView } from './draft';
import type { Counter } from './use-counter';

/** Turns a complete draft into an entry, and knows what to ask about it first. */
export function useEntryChecks(
  { when, original }: Counter,
  onCorrect: (entry: Collection) => void,
) {
  const { t } = useTranslation();
  const { device, session } = useServices();
  const confirm = useConfirm();
  const choose = useChoose();

  function toEntry({ typing }: Draft, view: DraftView): Collection | null {
    const { milkman, milkType, litres, readings, rate, rateOverridden, amount } = view;
    if (!milkman || !litres || !readings || !rate || amount === null || view.missing.length > 0)
      return null;

    const now = session.clock.now().toISOString();
    const start = original ?? {
      id: device.newId(),
      createdAt: now,
      billId: null,
      finalBillNumber: null,
      corrected: false,
    };
    const { typedReading } = typing;
    const entry = {
      ...start,
      ...when,
      ...readings,
      milkmanId: milkman.id,
      milkType,
      qtyL: litres,
      typedReading,
      rate,
      rateOverridden,
      amount,
      updatedAt: now,
      deletedAt: null,
    };
    return original && actionBetween(original, entry) ? { ...entry, corrected: true } : entry;
  }

  function doubtsAbout(
    { qtyL, fat, snf, rate, rateOverridden }: Collection,
    { last, hasUnusualLitres, hasDoubtfulRate }: DraftView,
  ): string[] {
    const doubts = [];
    if (last && hasUnusualLitres) {
      doubts.push(
        t('collect.unusualLitres', { litres: litresText(t, qtyL), last: litresText(t, last.qtyL) }),
      );
    }
    if (rateOverridden && rate !== original?.rate && !isWithin(rate, USUAL_RATE_RANGE)) {
      doubts.push(t('collect.unusualRate', { rate: formatRupees(rate) }));
    }
    if (hasDoubtfulRate) {
      doubts.push(
        t('collect.readBack', {
          cell: cellText(t, { fat, col: snf }, 'fat_snf'),
          rate: formatRupees(rate),
        }),
      );
    }
    return doubts;
  }

  async function wantsAnother(duplicate: Collection): Promise<boolean> {
    const answer = await choose(t('collect.duplicate', { litres: litresText(t, duplicate.qtyL) }), [
      { value: 'correct', icon: 'create-outline', label: t('collect.correctThat') },
      { value: 'add', icon: 'add', label: t('collect.addAnother') },
    ]);
    if (answer === 'correct') onCorrect(duplicate);
    return answer === 'add';
  }

  /** Null when there is nothing to ask, so that a usual entry is saved without a pause. */
  function questionsFor(entry: Collection, view: DraftView): (() => Promise<boolean>) | null {
    const { duplicate } = view;
    const message = doubtsAbout(entry, view).join('\n');
    if (!duplicate && !message) return null;
    return async () =>
      (!duplicate || (await wantsAnother(duplicate))) &&
      (!message ||
        confirm({ title: t('collect.unusualTitle'), message, action: t('collect.saveAnyway') }));
  }

  return { toEntry, questionsFor };
}
