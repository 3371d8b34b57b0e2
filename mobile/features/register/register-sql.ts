import {
  shiftKey,
  totalsFromSums,
  type Collection,
  type DatedShift,
  type MilkTotals,
  type Period,
  type Shift,
} from '@dohani/domain';
import { selectRecords } from '@/services/database/records';
import type { Sql } from '@/services/database/sql';

export interface RegisterFilter extends Period {
  shift: Shift | null;
  milkmanId: string | null;
  /** Only the entries that have this flag set. */
  only: 'rateOverridden' | 'corrected' | null;
}

function conditionOf({ from, to, shift, milkmanId, only }: RegisterFilter) {
  const conditions = [
    { test: 'date >= ?', value: from },
    { test: 'date <= ?', value: to },
    { test: 'shift = ?', value: shift },
    { test: 'milkman_id = ?', value: milkmanId },
    { test: 'record ->> ?', value: only },
  ].filter(({ value }) => value !== null);
  return {
    where: `WHERE deleted_at IS NULL AND ${conditions.map(({ test }) => test).join(' AND ')}`,
    values: conditions.map(({ value }) => value),
  };
}

const NO_LIMIT = -1;

/** Newest first. */
export function selectEntries(
  sql: Sql,
  filter: RegisterFilter,
  limit = NO_LIMIT,
  offset = 0,
): Promise<Collection[]> {
  const { where, values } = conditionOf(filter);
  return selectRecords(
    sql,
    'collections',
    `${where} ORDER BY date DESC, shift DESC, created_at DESC LIMIT ? OFFSET ?`,
    [...values, limit, offset],
  );
}

export interface RegisterTotals {
  totals: MilkTotals;
  litresByShift: Record<string, number>;
}

type Sum = 'entries' | 'centilitres' | 'fat' | 'snf' | 'paise';

/** SQLite adds whole numbers, so the totals are exact. */
export async function selectTotals(sql: Sql, filter: RegisterFilter): Promise<RegisterTotals> {
  const { where, values } = conditionOf(filter);
  const shifts = await sql<DatedShift & Record<Sum, number>>(
    `SELECT date, shift, count(*) AS entries, sum(centilitres) AS centilitres, sum(paise) AS paise,
       sum(centilitres * fat_tenths) AS fat, sum(centilitres * snf_tenths) AS snf
     FROM collections ${where} GROUP BY date, shift`,
    values,
  );
  const total = (name: Sum) => shifts.reduce((soFar, shift) => soFar + shift[name], 0);
  return {
    totals: totalsFromSums({
      entries: total('entries'),
      litres: total('centilitres') / 100,
      fatLitres: total('fat') / 1000,
      snfLitres: total('snf') / 1000,
      amount: total('paise') / 100,
    }),
    litresByShift: Object.fromEntries(
      shifts.map((shift) => [shiftKey(shift), shift.centilitres / 100]),
    ),
  };
}
