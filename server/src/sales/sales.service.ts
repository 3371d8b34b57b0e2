import {
  can,
  goodsSoldIn,
  totalOfLines,
  type DatedQuery,
  type Page,
  type Sale,
  type SaleWrite,
  type WriteResult,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/sql.js';
import type { Member } from '../http/access.js';
import { found, notDeleted, Refusal } from '../http/refusal.js';
import { PartiesRepository } from '../parties/parties.repository.js';
import { ProductsRepository } from '../products/products.repository.js';
import { ProductsService } from '../products/products.service.js';
import { goodsOut, movesBetween } from '../products/stock-moves.js';
import { asDeleted, latestWins, onlyRecord } from '../sync/latest-wins.js';
import { SalesRepository } from './sales.repository.js';

const customersIn = (sales: SaleWrite[]) => sales.flatMap((sale) => sale.partyId ?? []);
const productsIn = (sales: SaleWrite[]) =>
  sales.flatMap((sale) => sale.lines.map((line) => line.productId));
const stockMovesOf = (sale: Sale) => goodsOut(sale.date, goodsSoldIn(sale));
const areAmong = (ids: string[], known: { id: string }[]) =>
  ids.every((id) => known.some((each) => each.id === id));

@Injectable()
export class SalesService {
  constructor(
    private readonly database: Database,
    private readonly sales: SalesRepository,
    private readonly parties: PartiesRepository,
    private readonly products: ProductsRepository,
    private readonly stock: ProductsService,
    private readonly clock: Clock,
  ) {}

  list(businessId: string, query: DatedQuery): Promise<Page<Sale>> {
    return this.sales.list(this.database, businessId, query);
  }

  async read(businessId: string, id: string): Promise<Sale> {
    return notDeleted((await this.sales.find(this.database, businessId, [id]))[0]);
  }

  save(member: Member, sale: SaleWrite): Promise<Sale> {
    return this.database.write(member.businessId, async (tx) =>
      onlyRecord(await this.write(tx, member, [sale])),
    );
  }

  remove(member: Member, id: string): Promise<Sale> {
    return this.database.write(member.businessId, async (tx) => {
      const [stored] = await this.sales.find(tx, member.businessId, [id]);
      return onlyRecord(await this.write(tx, member, [asDeleted(found(stored), this.clock.now())]));
    });
  }

  async write(
    tx: Transaction,
    { businessId, role }: Member,
    writes: SaleWrite[],
  ): Promise<WriteResult<Sale>[]> {
    const stored = await this.sales.find(
      tx,
      businessId,
      writes.map((write) => write.id),
    );
    const customers = await this.parties.find(tx, businessId, 'customer', customersIn(writes));
    const products = await this.products.find(tx, businessId, productsIn(writes));

    const { results, changes, saved } = latestWins(writes, stored, {
      now: this.clock.now(),
      show: (sale) => (can(role, 'sell') ? sale : null),
      accept(write) {
        if (!can(role, 'sell')) throw new Refusal(403, 'not_allowed');
        if (!areAmong(customersIn([write]), customers))
          throw new Refusal(422, 'unknown_party', { field: 'partyId' });
        if (!areAmong(productsIn([write]), products))
          throw new Refusal(422, 'unknown_product', { field: 'lines' });
        return { ...write, total: totalOfLines(write.lines) };
      },
    });

    await this.parties.restoreAsInactive(tx, businessId, customersIn(saved));
    await this.sales.save(tx, businessId, saved);
    await this.stock.moveStock(
      tx,
      businessId,
      changes.flatMap(({ before, after }) => movesBetween(before, after, stockMovesOf)),
    );
    return results;
  }
}
