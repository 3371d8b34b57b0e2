import type { Collection } from './collection.js';

/** What a milkman's slip says about an entry, and so what its history follows. */
export function entryValues(entry: Collection) {
  const { milkmanId, date, shift, milkType, qtyL, fat, snf, clr, rate, amount } = entry;
  return { milkmanId, date, shift, milkType, qtyL, fat, snf, clr, rate, amount };
}
export type EntryValues = ReturnType<typeof entryValues>;

export function changedValues(before: EntryValues, after: EntryValues): (keyof EntryValues)[] {
  const names = Object.keys(before) as (keyof EntryValues)[];
  return names.filter((name) => before[name] !== after[name]);
}

export type EntryAction = 'saved' | 'corrected' | 'rerated' | 'deleted' | 'restored';

export interface EntryEvent {
  action: EntryAction;
  /** The user's name, or their email address when they have given none. */
  by: string;
  at: string;
  before: EntryValues | null;
  after: EntryValues;
}

/** What a user's edit did to an entry, or null when it changed nothing on the slip. */
export function actionBetween(before: Collection, after: Collection): EntryAction | null {
  if (after.deletedAt) return before.deletedAt ? null : 'deleted';
  if (before.deletedAt) return 'restored';
  return changedValues(entryValues(before), entryValues(after)).length > 0 ? 'corrected' : null;
}
