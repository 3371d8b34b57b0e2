import {
  actionBetween,
  amountFor,
  isInPeriod,
  isPricedAlike,
  type Collection,
  type CollectionWrite,
} from '@dohani/domain';
import type { HoldingBill } from './collections.repository.js';

/** A phone that corrects litres may not have heard of a re-rating yet, and must not undo it. */
export function keepingNewRate(write: CollectionWrite, reRated: Collection): CollectionWrite {
  const isTyped = write.rateOverridden || reRated.rateOverridden;
  return !isTyped && isPricedAlike(write, reRated) ? { ...write, rate: reRated.rate } : write;
}

/** The readings and rate are the device's, as on the slip. The amount and the bill are ours. */
export function toStore(
  write: CollectionWrite,
  before?: Collection,
  draft?: HoldingBill,
): Collection {
  const staysInDraft =
    draft?.milkmanId === write.milkmanId && isInPeriod(write.date, draft) && !write.deletedAt;
  const entry = {
    ...write,
    amount: amountFor(write.qtyL, write.rate),
    createdAt: before?.createdAt ?? write.createdAt ?? write.updatedAt,
    billId: staysInDraft ? draft.id : null,
    finalBillNumber: null,
  };
  if (before) entry.corrected = before.corrected || actionBetween(before, entry) === 'corrected';
  return entry;
}
