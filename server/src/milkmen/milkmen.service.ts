import { can, type Milkman, type MilkmanWrite, type WriteResult } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/sql.js';
import type { Member } from '../http/access.js';
import { found, notDeleted, Refusal } from '../http/refusal.js';
import { asDeleted, latestWins, onlyRecord } from '../sync/latest-wins.js';
import { milkmanSeenBy } from './milkman-seen-by.js';
import { MilkmenRepository } from './milkmen.repository.js';

@Injectable()
export class MilkmenService {
  constructor(
    private readonly database: Database,
    private readonly milkmen: MilkmenRepository,
    private readonly clock: Clock,
  ) {}

  async list({ businessId, role }: Member): Promise<Milkman[]> {
    const milkmen = await this.milkmen.list(this.database, businessId);
    return milkmen.map((milkman) => milkmanSeenBy(role, milkman));
  }

  async read({ businessId, role }: Member, id: string): Promise<Milkman> {
    const [milkman] = await this.milkmen.find(this.database, businessId, [id]);
    return milkmanSeenBy(role, notDeleted(milkman));
  }

  save(member: Member, milkman: MilkmanWrite): Promise<Milkman> {
    return this.database.write(member.businessId, async (tx) =>
      onlyRecord(await this.write(tx, member, [milkman])),
    );
  }

  remove(member: Member, id: string): Promise<Milkman> {
    return this.database.write(member.businessId, async (tx) => {
      const [stored] = await this.milkmen.find(tx, member.businessId, [id]);
      return onlyRecord(await this.write(tx, member, [asDeleted(found(stored), this.clock.now())]));
    });
  }

  async write(
    tx: Transaction,
    { businessId, role }: Member,
    writes: MilkmanWrite[],
  ): Promise<WriteResult<Milkman>[]> {
    const ids = writes.map((write) => write.id);
    const stored = await this.milkmen.find(tx, businessId, ids);
    const withHistory = await this.milkmen.idsWithHistory(tx, businessId, ids);
    let nextCode = await this.milkmen.nextCode(tx, businessId);

    const { results, saved } = latestWins(writes, stored, {
      now: this.clock.now(),
      show: (milkman) => (can(role, 'readMilkmen') ? milkmanSeenBy(role, milkman) : null),
      accept(write, before) {
        if (!can(role, before ? 'editMilkmen' : 'addMilkmen'))
          throw new Refusal(403, 'not_allowed');
        const milkman = { ...write, code: before?.code ?? nextCode++ };
        const mustStay = write.deletedAt && withHistory.has(write.id);
        return mustStay ? { ...milkman, active: false, deletedAt: null } : milkman;
      },
    });

    await this.milkmen.save(tx, businessId, saved);
    await this.milkmen.setNextCode(tx, businessId, nextCode);
    return results;
  }

  /** For milkmen deleted while a phone still held their milk, which must be billed all the same. */
  async restoreAsInactive(tx: Transaction, businessId: string, milkmen: Milkman[]): Promise<void> {
    const restored = milkmen.map((milkman) => ({ ...milkman, active: false, deletedAt: null }));
    await this.milkmen.save(tx, businessId, restored);
  }
}
