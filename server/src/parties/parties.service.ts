import type { Party, PartyKind, PartyWrite } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/sql.js';
import { found, notDeleted, Refusal } from '../http/refusal.js';
import { PartiesRepository } from './parties.repository.js';
import { RoutesRepository } from './routes.repository.js';

@Injectable()
export class PartiesService {
  constructor(
    private readonly database: Database,
    private readonly parties: PartiesRepository,
    private readonly routes: RoutesRepository,
    private readonly clock: Clock,
  ) {}

  list(businessId: string, kind: PartyKind): Promise<Party[]> {
    return this.parties.list(this.database, businessId, kind);
  }

  async read(businessId: string, kind: PartyKind, id: string): Promise<Party> {
    return notDeleted((await this.parties.find(this.database, businessId, kind, [id]))[0]);
  }

  save(businessId: string, kind: PartyKind, write: PartyWrite): Promise<Party> {
    const party = {
      ...write,
      routeId: kind === 'customer' ? write.routeId : null,
      deletedAt: null,
    };
    return this.database.write(businessId, async (tx) => {
      const [ofOtherKind] = await this.parties.find(
        tx,
        businessId,
        kind === 'customer' ? 'supplier' : 'customer',
        [party.id],
      );
      if (ofOtherKind) throw new Refusal(404, 'not_found');
      if (party.routeId && !(await this.routes.find(tx, businessId, party.routeId))) {
        throw new Refusal(422, 'unknown_route', { field: 'routeId' });
      }
      await this.parties.save(tx, businessId, kind, party);
      return party;
    });
  }

  /** One with history is deactivated instead. */
  remove(businessId: string, kind: PartyKind, id: string): Promise<Party> {
    return this.database.write(businessId, async (tx) => {
      const party = found((await this.parties.find(tx, businessId, kind, [id]))[0]);
      const mustStay =
        party.openingBalance !== 0 || (await this.parties.hasHistory(tx, businessId, id));
      const removed = mustStay
        ? { ...party, active: false }
        : { ...party, routeId: null, deletedAt: this.clock.now().toISOString() };
      await this.parties.save(tx, businessId, kind, removed);
      return removed;
    });
  }

  /** Makes sure that a record may name this party. `field` is where the record names it. */
  async use(
    tx: Transaction,
    businessId: string,
    kind: PartyKind,
    id: string,
    field: string,
  ): Promise<void> {
    const [party] = await this.parties.find(tx, businessId, kind, [id]);
    if (!party) throw new Refusal(422, 'unknown_party', { field });
    await this.parties.restoreAsInactive(tx, businessId, [id]);
  }
}
