import {
  dayInIndia,
  deliversOn,
  type Delivered,
  type Delivery,
  type DeliveryQuery,
  type Sale,
  type SaleWrite,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { v5 as namedUuid } from 'uuid';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import type { Sql } from '../database/sql.js';
import type { Member } from '../http/access.js';
import { Refusal } from '../http/refusal.js';
import { SalesRepository } from '../sales/sales.repository.js';
import { SalesService } from '../sales/sales.service.js';
import { SubscriptionsRepository } from './subscriptions.repository.js';

/** The same subscription and day always give the same id, so they can make only one sale. */
const saleIdOf = (subscriptionId: string, date: string) =>
  namedUuid(`dohani:delivery/${subscriptionId}/${date}`, namedUuid.URL);

@Injectable()
export class DeliveriesService {
  constructor(
    private readonly database: Database,
    private readonly subscriptions: SubscriptionsRepository,
    private readonly sales: SalesRepository,
    private readonly selling: SalesService,
    private readonly clock: Clock,
  ) {}

  async list(
    businessId: string,
    { date, routeId }: DeliveryQuery,
    sql: Sql = this.database,
  ): Promise<Delivery[]> {
    const stops = await this.subscriptions.stops(sql, businessId, routeId);
    const sales = await this.sales.find(
      sql,
      businessId,
      stops.map((stop) => saleIdOf(stop.id, date)),
    );
    const saleById = new Map(sales.map((sale) => [sale.id, sale]));

    return stops.flatMap((stop): Delivery[] => {
      const { id, customerId, productId, qty, price } = stop;
      const delivery = {
        subscriptionId: id,
        saleId: saleIdOf(id, date),
        customerId,
        productId,
        qty,
        price,
      };
      const sale = saleById.get(delivery.saleId);
      if (sale)
        return [{ ...delivery, ...sale.lines[0], status: sale.deletedAt ? 'skipped' : 'recorded' }];
      const isDue = stop.isCustomerActive && stop.isProductActive && deliversOn(stop, date);
      return isDue ? [{ ...delivery, status: 'due' }] : [];
    });
  }

  /** Stops that are already recorded are passed over. A skipped one is stored as a deleted sale. */
  record(member: Member, { date, subscriptionIds, skippedIds }: Delivered): Promise<Sale[]> {
    const now = this.clock.now();
    if (date > dayInIndia(now)) throw new Refusal(422, 'future_delivery', { field: 'date' });
    const visited = new Set([...subscriptionIds, ...skippedIds]);
    const toSale = ({
      subscriptionId,
      saleId,
      customerId,
      productId,
      qty,
      price,
    }: Delivery): SaleWrite => ({
      id: saleId,
      partyId: customerId,
      date,
      mode: 'credit',
      lines: [{ productId, qty, price }],
      updatedAt: now.toISOString(),
      deletedAt: skippedIds.includes(subscriptionId) ? now.toISOString() : null,
    });

    return this.database.write(member.businessId, async (tx) => {
      const stops = await this.list(member.businessId, { date }, tx);
      const sales = stops
        .filter((stop) => stop.status === 'due' && visited.has(stop.subscriptionId))
        .map(toSale);
      return (await this.selling.write(tx, member, sales)).flatMap((result) => result.record ?? []);
    });
  }
}
