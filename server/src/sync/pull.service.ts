import { ALL_TIME, can, type PullAnswer, type PulledRecords, type PullQuery } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { UsersRepository } from '../auth/users.repository.js';
import { BusinessService } from '../business/business.service.js';
import { ChartsRepository } from '../charts/charts.repository.js';
import { Clock } from '../clock.js';
import { CollectionsRepository } from '../collections/collections.repository.js';
import { Database } from '../database/database.js';
import type { Member } from '../http/access.js';
import { milkmanSeenBy } from '../milkmen/milkman-seen-by.js';
import { MilkmenRepository } from '../milkmen/milkmen.repository.js';
import { PartiesRepository } from '../parties/parties.repository.js';
import { ProductsRepository } from '../products/products.repository.js';
import { SalesRepository } from '../sales/sales.repository.js';
import type { StampWindow } from './stamp-window.js';
import { SyncRepository } from './sync.repository.js';

const NOTHING_NEW: PulledRecords = {
  milkmen: [],
  collections: [],
  charts: [],
  sales: [],
  products: [],
  customers: [],
};

@Injectable()
export class PullService {
  constructor(
    private readonly database: Database,
    private readonly sync: SyncRepository,
    private readonly users: UsersRepository,
    private readonly business: BusinessService,
    private readonly milkmen: MilkmenRepository,
    private readonly collections: CollectionsRepository,
    private readonly charts: ChartsRepository,
    private readonly sales: SalesRepository,
    private readonly products: ProductsRepository,
    private readonly parties: PartiesRepository,
    private readonly time: Clock,
  ) {}

  async pull(
    member: Member,
    { since, from = ALL_TIME.from, firstClock }: PullQuery,
  ): Promise<PullAnswer> {
    const { businessId, ...user } = member;
    // The clock is read before any record: all stamps up to it are then committed.
    const [clock, business] = await Promise.all([
      this.sync.clock(this.database, businessId),
      this.business.read(member),
      this.users.noteSync(this.database, member.userId, this.time.now()),
    ]);
    const account = { ...user, business };
    if (since >= clock) return { ...NOTHING_NEW, account, clock, cursor: clock, hasMore: false };

    const rest = { since, upTo: clock, from, firstClock: firstClock ?? clock };
    const cursor = await this.sync.pageEnd(this.database, businessId, rest);
    const records = await this.recordsIn({ ...rest, upTo: cursor }, member);
    return { ...records, account, clock, cursor, hasMore: cursor < clock };
  }

  private async recordsIn(
    window: StampWindow,
    { businessId, role }: Member,
  ): Promise<PulledRecords> {
    const sql = this.database;
    const [milkmen, collections, charts, sales, products, customers] = await Promise.all([
      can(role, 'readMilkmen') ? this.milkmen.changed(sql, businessId, window) : [],
      can(role, 'collect') ? this.collections.changed(sql, businessId, window) : [],
      can(role, 'readCharts') ? this.charts.changed(sql, businessId, window) : [],
      can(role, 'sell') ? this.sales.changed(sql, businessId, window) : [],
      can(role, 'sell') ? this.products.changed(sql, businessId, window) : [],
      can(role, 'readParties') ? this.parties.changedCustomers(sql, businessId, window) : [],
    ]);
    return {
      milkmen: milkmen.map((each) => milkmanSeenBy(role, each)),
      collections,
      charts,
      sales,
      products,
      customers,
    };
  }
}
