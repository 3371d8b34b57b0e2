import {
  dayInIndia,
  groupBy,
  sum,
  type Product,
  type ProductWrite,
  type StockCount,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import type { Sql, Transaction } from '../database/sql.js';
import { found, notDeleted, Refusal } from '../http/refusal.js';
import { ProductsRepository } from './products.repository.js';
import type { StockMove } from './stock-moves.js';

@Injectable()
export class ProductsService {
  constructor(
    private readonly database: Database,
    private readonly products: ProductsRepository,
    private readonly clock: Clock,
  ) {}

  list(businessId: string): Promise<Product[]> {
    return this.products.list(this.database, businessId);
  }

  async read(businessId: string, id: string): Promise<Product> {
    return notDeleted(await this.one(this.database, businessId, id));
  }

  save(businessId: string, write: ProductWrite): Promise<Product> {
    return this.database.write(businessId, async (tx) => {
      const stored = await this.one(tx, businessId, write.id);
      const product = { ...write, stock: stored?.stock ?? write.stock, deletedAt: null };
      await this.products.save(tx, businessId, product);
      return product;
    });
  }

  /** One with history is deactivated instead. */
  remove(businessId: string, id: string): Promise<Product> {
    return this.database.write(businessId, async (tx) => {
      await this.products.remove(tx, businessId, id, this.clock.now());
      return found(await this.one(tx, businessId, id));
    });
  }

  /** A count that is sent again must not undo the sales made since. */
  count(businessId: string, count: StockCount): Promise<Product> {
    return this.database.write(businessId, async (tx) => {
      const product = notDeleted(await this.one(tx, businessId, count.productId));
      if (!(await this.products.noteCount(tx, businessId, count, dayInIndia(this.clock.now()))))
        return product;
      const counted = { ...product, stock: count.stock };
      await this.products.save(tx, businessId, counted);
      return counted;
    });
  }

  /** A count has already allowed for all that happened before its day, however late that is entered. */
  async moveStock(tx: Transaction, businessId: string, moves: StockMove[]): Promise<void> {
    for (const [id, ofProduct] of groupBy(moves, (move) => move.productId)) {
      const countedOn = await this.products.lastCountedOn(tx, businessId, id);
      const sinceCount = ofProduct.filter((move) => move.date >= countedOn);
      await this.use(tx, businessId, id, sum(sinceCount.map((move) => move.qty)));
    }
  }

  /** Makes sure that a record may name this product, which can then no longer be deleted. */
  async use(tx: Transaction, businessId: string, id: string, stockChange = 0): Promise<void> {
    const isKnown = await this.products.use(tx, businessId, id, stockChange);
    if (!isKnown) throw new Refusal(422, 'unknown_product', { field: 'productId' });
  }

  private async one(sql: Sql, businessId: string, id: string): Promise<Product | undefined> {
    return (await this.products.find(sql, businessId, [id]))[0];
  }
}
