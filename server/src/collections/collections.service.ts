import {
  actionBetween,
  addDays,
  can,
  dayInIndia,
  entryValues,
  type Collection,
  type CollectionQuery,
  type CollectionWrite,
  type EntryEvent,
  type Page,
  type WriteResult,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/sql.js';
import type { Member } from '../http/access.js';
import { found, notDeleted, Refusal } from '../http/refusal.js';
import { MilkmenRepository } from '../milkmen/milkmen.repository.js';
import { MilkmenService } from '../milkmen/milkmen.service.js';
import { asDeleted, latestWins, onlyRecord, type Change } from '../sync/latest-wins.js';
import { CollectionsRepository } from './collections.repository.js';
import { keepingNewRate, toStore } from './entry-to-store.js';
import { HistoryRepository, type EntryChange } from './history.repository.js';

@Injectable()
export class CollectionsService {
  constructor(
    private readonly database: Database,
    private readonly collections: CollectionsRepository,
    private readonly history: HistoryRepository,
    private readonly milkmen: MilkmenRepository,
    private readonly milkmenService: MilkmenService,
    private readonly clock: Clock,
  ) {}

  list({ businessId, role }: Member, query: CollectionQuery): Promise<Page<Collection>> {
    if (query.deleted && !can(role, 'seeDeletedEntries')) throw new Refusal(403, 'not_allowed');
    return this.collections.list(this.database, businessId, query);
  }

  async read(businessId: string, id: string): Promise<Collection> {
    const [entry] = await this.collections.find(this.database, businessId, [id]);
    return notDeleted(entry);
  }

  /** Saving an entry writes no history row. What was saved is what its first change replaced. */
  async historyOf(businessId: string, id: string): Promise<EntryEvent[]> {
    const entry = found((await this.collections.find(this.database, businessId, [id]))[0]);
    const by = await this.history.savedBy(this.database, businessId, id);
    const changes = await this.history.changesOf(this.database, businessId, id);
    const after = changes[0]?.before ?? entryValues(entry);
    return [{ action: 'saved', by, at: entry.createdAt, before: null, after }, ...changes];
  }

  save(member: Member, entry: CollectionWrite): Promise<Collection> {
    return this.database.write(member.businessId, async (tx) =>
      onlyRecord(await this.write(tx, member, [entry])),
    );
  }

  remove(member: Member, id: string): Promise<Collection> {
    return this.database.write(member.businessId, async (tx) => {
      const [stored] = await this.collections.find(tx, member.businessId, [id]);
      return onlyRecord(await this.write(tx, member, [asDeleted(found(stored), this.clock.now())]));
    });
  }

  async write(
    tx: Transaction,
    { businessId, role, userId }: Member,
    writes: CollectionWrite[],
  ): Promise<WriteResult<Collection>[]> {
    const stored = await this.collections.find(
      tx,
      businessId,
      writes.map((write) => write.id),
    );
    const milkmen = await this.milkmen.find(
      tx,
      businessId,
      writes.map((write) => write.milkmanId),
    );
    const bills = await this.collections.billsHolding(tx, businessId, stored);
    const reRated = await this.history.reRatedAmong(tx, businessId, stored);
    // A day's grace, for a device whose time zone is ahead of India's.
    const latestDate = addDays(dayInIndia(this.clock.now()), 1);
    const milkmanIds = new Set(milkmen.map((milkman) => milkman.id));

    const { results, changes, saved } = latestWins(writes, stored, {
      now: this.clock.now(),
      show: (entry) => (can(role, 'collect') ? entry : null),
      accept(write, before) {
        if (!can(role, 'collect')) throw new Refusal(403, 'not_allowed');
        if (before?.finalBillNumber) {
          throw new Refusal(409, 'entry_in_final_bill', {
            details: { billNumber: before.finalBillNumber },
          });
        }
        if (!milkmanIds.has(write.milkmanId))
          throw new Refusal(422, 'unknown_milkman', { field: 'milkmanId' });
        if (write.date > latestDate) throw new Refusal(422, 'future_date', { field: 'date' });
        return toStore(
          before && reRated.has(write.id) ? keepingNewRate(write, before) : write,
          before,
          bills.find((bill) => bill.id === before?.billId),
        );
      },
    });

    const deletedWithMilk = milkmen.filter(
      ({ id, deletedAt }) => deletedAt && saved.some((entry) => entry.milkmanId === id),
    );
    await this.milkmenService.restoreAsInactive(tx, businessId, deletedWithMilk);
    await this.collections.save(tx, businessId, userId, saved);
    await this.history.add(tx, businessId, userId, changes.flatMap(toHistory));
    return results;
  }
}

function toHistory({ before, after }: Change<Collection>): EntryChange[] {
  const action = before && actionBetween(before, after);
  return before && action ? [{ action, at: after.updatedAt, before, after }] : [];
}
