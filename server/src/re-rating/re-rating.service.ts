import {
  addDays,
  ALL_TIME,
  amountFor,
  chartPricer,
  dayInIndia,
  sum,
  type Collection,
  type MilkmanReRating,
  type Period,
  type ReRatingPreview,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { ChartsRepository } from '../charts/charts.repository.js';
import { Clock } from '../clock.js';
import { CollectionsRepository } from '../collections/collections.repository.js';
import { HistoryRepository } from '../collections/history.repository.js';
import { Database } from '../database/database.js';
import type { Sql } from '../database/sql.js';
import type { Member } from '../http/access.js';

/** An entry whose rate is not the one that the chart in force gives. */
interface Mismatch {
  entry: Collection;
  chartRate: number | null;
}

type Scope = Period & { milkmanId?: string; open?: boolean };

/** Final bills are only counted, so the search for them stops this long before the first change. */
const FINAL_BILL_LOOKBACK_DAYS = 31;

@Injectable()
export class ReRatingService {
  constructor(
    private readonly database: Database,
    private readonly charts: ChartsRepository,
    private readonly collections: CollectionsRepository,
    private readonly history: HistoryRepository,
    private readonly clock: Clock,
  ) {}

  async count(businessId: string, scope: Scope): Promise<number> {
    let count = 0;
    for await (const page of this.mismatches(this.database, businessId, { ...scope, open: true })) {
      count += page.flatMap(reRated).length;
    }
    return count;
  }

  async preview(businessId: string): Promise<ReRatingPreview> {
    const counts = { entries: 0, typedRates: 0, withoutRate: 0, inFinalBills: 0 };
    const byMilkman = new Map<string, MilkmanReRating>();
    let firstChange = dayInIndia(this.clock.now());

    for await (const page of this.mismatches(this.database, businessId, {
      ...ALL_TIME,
      open: true,
    })) {
      const changes = page.flatMap(reRated);
      const typedRates = page.filter(({ entry }) => entry.rateOverridden).length;
      counts.entries += changes.length;
      counts.typedRates += typedRates;
      counts.withoutRate += page.length - changes.length - typedRates;
      changes.forEach((change) => addToMilkman(byMilkman, change));
      firstChange = changes.at(-1)?.before.date ?? firstChange;
    }

    const recent = { ...ALL_TIME, from: addDays(firstChange, -FINAL_BILL_LOOKBACK_DAYS) };
    for await (const page of this.mismatches(this.database, businessId, recent)) {
      counts.inFinalBills += page
        .filter(({ entry }) => entry.finalBillNumber)
        .flatMap(reRated).length;
    }
    return { ...counts, milkmen: [...byMilkman.values()] };
  }

  /** Leaves `updatedAt` alone, so that a correction still waiting on a phone is not overruled. */
  apply({ businessId, userId }: Member): Promise<number> {
    const at = this.clock.now().toISOString();
    return this.database.write(businessId, async (tx) => {
      let count = 0;
      for await (const page of this.mismatches(tx, businessId, { ...ALL_TIME, open: true })) {
        const changes = page
          .flatMap(reRated)
          .map((change) => ({ ...change, action: 'rerated' as const, at }));
        await this.collections.save(
          tx,
          businessId,
          userId,
          changes.map(({ after }) => after),
        );
        await this.history.add(tx, businessId, userId, changes);
        count += changes.length;
      }
      return count;
    });
  }

  /** Newest first, a page at a time, so that memory does not grow with the history. */
  private async *mismatches(
    sql: Sql,
    businessId: string,
    scope: Scope,
  ): AsyncGenerator<Mismatch[]> {
    const price = chartPricer(await this.charts.list(sql, businessId));
    let after: string | undefined;
    do {
      const page = await this.collections.list(sql, businessId, {
        ...scope,
        deleted: false,
        after,
      });
      yield page.items.flatMap((entry) => {
        const { chart, rate } = price(entry);
        return chart && rate !== entry.rate ? [{ entry, chartRate: rate }] : [];
      });
      after = page.next ?? undefined;
    } while (after);
  }
}

function reRated({ entry, chartRate }: Mismatch) {
  if (entry.rateOverridden || chartRate === null) return [];
  return [
    {
      before: entry,
      after: { ...entry, rate: chartRate, amount: amountFor(entry.qtyL, chartRate) },
    },
  ];
}

function addToMilkman(
  byMilkman: Map<string, MilkmanReRating>,
  { before, after }: Record<'before' | 'after', Collection>,
) {
  const { milkmanId } = before;
  const soFar = byMilkman.get(milkmanId) ?? { entries: 0, oldAmount: 0, newAmount: 0 };
  byMilkman.set(milkmanId, {
    milkmanId,
    entries: soFar.entries + 1,
    oldAmount: sum([soFar.oldAmount, before.amount]),
    newAmount: sum([soFar.newAmount, after.amount]),
  });
}
