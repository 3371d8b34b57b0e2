import { ALL_TIME, type Day, type Product, type StockCount } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { anyOf, orUpdate, type Sql, type Transaction } from '../database/sql.js';
import { changedIn, type StampWindow } from '../sync/stamp-window.js';

const SELECT = 'SELECT id, name, unit, price, stock, active, deleted_at AS deletedAt FROM products';

@Injectable()
export class ProductsRepository {
  list(sql: Sql, businessId: string): Promise<Product[]> {
    return sql.rows(`${SELECT} WHERE business_id = ? AND deleted_at IS NULL ORDER BY name`, [
      businessId,
    ]);
  }

  find(sql: Sql, businessId: string, ids: string[]): Promise<Product[]> {
    return sql.rows(`${SELECT} WHERE business_id = ? AND id IN (?)`, [businessId, anyOf(ids)]);
  }

  changed(sql: Sql, businessId: string, window: StampWindow): Promise<Product[]> {
    const { where, values } = changedIn(businessId, window);
    return sql.rows(`${SELECT} WHERE ${where}`, values);
  }

  async save(
    tx: Transaction,
    businessId: string,
    { id, name, unit, price, stock, active }: Product,
  ): Promise<void> {
    const columns = 'name, unit, price, stock, active, deleted_at, stamp';
    await tx.run(
      `INSERT INTO products (business_id, id, ${columns}) VALUES (?) ${orUpdate(columns)}`,
      [[businessId, id, name, unit, price, stock, active, null, tx.takeStamp()]],
    );
  }

  async remove(tx: Transaction, businessId: string, id: string, now: Date): Promise<void> {
    await tx.run(
      `UPDATE products SET active = FALSE, deleted_at = IF(has_history, NULL, ?), stamp = ?
       WHERE business_id = ? AND id = ?`,
      [now, tx.takeStamp(), businessId, id],
    );
  }

  /** A deleted product comes back, inactive: a phone may have sold it while offline. */
  async use(
    tx: Transaction,
    businessId: string,
    id: string,
    stockChange: number,
  ): Promise<boolean> {
    const matched = await tx.run(
      `UPDATE products SET stock = stock + ?, has_history = TRUE, deleted_at = NULL, stamp = ?
       WHERE business_id = ? AND id = ?`,
      [stockChange, tx.takeStamp(), businessId, id],
    );
    return matched > 0;
  }

  /** False when this count was noted before. */
  async noteCount(
    tx: Transaction,
    businessId: string,
    { id, productId, stock }: StockCount,
    date: Day,
  ): Promise<boolean> {
    const added = await tx.run(
      'INSERT IGNORE INTO stock_counts (business_id, id, product_id, stock, date) VALUES (?)',
      [[businessId, id, productId, stock, date]],
    );
    return added > 0;
  }

  async lastCountedOn(sql: Sql, businessId: string, id: string): Promise<Day> {
    const count = await sql.row<{ date: Day | null }>(
      'SELECT MAX(date) AS date FROM stock_counts WHERE business_id = ? AND product_id = ?',
      [businessId, id],
    );
    return count?.date ?? ALL_TIME.from;
  }
}
