import { randomUUID } from 'node:crypto';
import {
  billNumber,
  formatRupees,
  numberingYear,
  type Bill,
  type BillDetail,
  type BillQuery,
  type BillRun,
  type BillRunCheck,
  type BillScope,
  type BillTerms,
  type Page,
  type SeenBill,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { Sql } from '../database/sql.js';
import { found, Refusal } from '../http/refusal.js';
import { LedgersRepository } from '../ledgers/ledgers.repository.js';
import { ReRatingService } from '../re-rating/re-rating.service.js';
import { BillEntriesRepository } from './bill-entries.repository.js';
import { BillsRepository, withNet } from './bills.repository.js';

@Injectable()
export class BillsService {
  constructor(
    private readonly database: Database,
    private readonly bills: BillsRepository,
    private readonly entries: BillEntriesRepository,
    private readonly ledgers: LedgersRepository,
    private readonly reRating: ReRatingService,
  ) {}

  list(businessId: string, query: BillQuery): Promise<Page<Bill>> {
    return this.bills.list(this.database, businessId, query);
  }

  async read(businessId: string, id: string): Promise<BillDetail> {
    return found((await this.details(businessId, [id]))[0]);
  }

  details(businessId: string, ids: string[]): Promise<BillDetail[]> {
    return this.database.snapshot(async (sql) => {
      const bills = await this.bills.find(sql, businessId, ids);
      const draftIds = bills.filter((bill) => bill.status === 'draft').map((bill) => bill.id);
      const lines = new Map([
        ...(await this.bills.keptLines(sql, businessId, ids)),
        ...(await this.entries.linesOf(sql, businessId, draftIds)),
      ]);
      const balances = await this.ledgers.balances(sql, businessId, {
        milkmanIds: bills.map((bill) => bill.milkmanId),
      });
      return bills.map((bill) => ({
        ...bill,
        lines: lines.get(bill.id) ?? [],
        balance: found(balances.get(bill.milkmanId)).balance,
      }));
    });
  }

  async check(businessId: string, scope: BillScope): Promise<BillRunCheck> {
    return {
      earlier: await this.entries.unbilledBefore(this.database, businessId, scope),
      toReRate: await this.reRating.count(businessId, {
        ...scope,
        milkmanId: scope.milkmanId ?? undefined,
      }),
    };
  }

  generate(businessId: string, run: BillRun): Promise<Bill[]> {
    return this.database.write(businessId, async (tx) => {
      const unbilled = await this.entries.unbilledByMilkman(tx, businessId, run);
      if (unbilled.length === 0) return [];

      const year = numberingYear(run.to);
      const first = await this.bills.takeNumbers(tx, businessId, year, unbilled.length);
      const drafts = unbilled.map((milk, index) =>
        withNet({
          ...run,
          ...milk,
          id: randomUUID(),
          number: billNumber(year, first + index),
          status: 'draft',
        }),
      );

      const runId = randomUUID();
      await this.bills.addDrafts(tx, businessId, runId, drafts);
      await this.entries.hold(tx, businessId, runId, run);
      return drafts;
    });
  }

  changeTerms(businessId: string, id: string, terms: BillTerms): Promise<Bill> {
    return this.database.write(businessId, async (tx) => {
      const bill = requireDraft(await this.one(tx, businessId, id));
      await this.bills.saveTerms(tx, businessId, id, terms);
      return withNet({ ...bill, ...terms });
    });
  }

  /** All or none. A bill that is already final at the same net is a resend, and is left alone. */
  finalize(businessId: string, seen: SeenBill[]): Promise<Bill[]> {
    const seenNets = new Map(seen.map(({ id, net }) => [id, net]));
    return this.database.write(businessId, async (tx) => {
      const bills = await this.bills.find(tx, businessId, [...seenNets.keys()]);
      if (bills.length < seenNets.size) throw new Refusal(404, 'not_found');
      const drafts = bills.filter((bill) => bill.status !== 'final').map(requireDraft);
      for (const { id, number, net, totalQty } of bills) {
        if (totalQty === 0) throw new Refusal(409, 'bill_empty', { details: { number } });
        if (net !== seenNets.get(id))
          throw new Refusal(409, 'net_changed', { details: { number, net: formatRupees(net) } });
      }

      const ids = drafts.map((bill) => bill.id);
      await this.bills.finalize(
        tx,
        businessId,
        drafts,
        await this.entries.linesOf(tx, businessId, ids),
      );
      await this.entries.lock(tx, businessId, ids);
      return bills.map((bill) => ({ ...bill, status: 'final' }));
    });
  }

  cancel(businessId: string, id: string): Promise<Bill> {
    return this.database.write(businessId, async (tx) => {
      const bill = await this.one(tx, businessId, id);
      if (bill.status === 'draft')
        throw new Refusal(409, 'bill_not_final', { details: { number: bill.number } });
      await this.bills.cancel(tx, businessId, id);
      await this.entries.release(tx, businessId, id);
      return { ...bill, status: 'cancelled' };
    });
  }

  remove(businessId: string, id: string): Promise<void> {
    return this.database.write(businessId, async (tx) => {
      requireDraft(await this.one(tx, businessId, id));
      await this.entries.release(tx, businessId, id);
      await this.bills.remove(tx, businessId, id);
    });
  }

  private async one(sql: Sql, businessId: string, id: string): Promise<Bill> {
    return found((await this.bills.find(sql, businessId, [id]))[0]);
  }
}

function requireDraft(bill: Bill): Bill {
  if (bill.status !== 'draft')
    throw new Refusal(409, 'bill_not_draft', { details: { number: bill.number } });
  return bill;
}
