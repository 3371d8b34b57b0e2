import type { Subscription } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { orUpdate, type Sql, type Transaction } from '../database/sql.js';

const COLUMNS = `s.id, customer_id AS customerId, product_id AS productId, qty, frequency,
  start_date AS startDate, paused`;

const WITH_CUSTOMER = `subscriptions s
  JOIN parties customer ON customer.business_id = s.business_id AND customer.id = customer_id`;

interface Stop extends Subscription {
  price: number;
  isCustomerActive: boolean;
  isProductActive: boolean;
}

@Injectable()
export class SubscriptionsRepository {
  list(sql: Sql, businessId: string): Promise<Subscription[]> {
    return sql.rows(
      `SELECT ${COLUMNS} FROM ${WITH_CUSTOMER} WHERE s.business_id = ? ORDER BY name`,
      [businessId],
    );
  }

  find(sql: Sql, businessId: string, id: string): Promise<Subscription | null> {
    return sql.row(`SELECT ${COLUMNS} FROM subscriptions s WHERE business_id = ? AND id = ?`, [
      businessId,
      id,
    ]);
  }

  /** In the order that the stops are visited. */
  stops(sql: Sql, businessId: string, routeId: string | undefined): Promise<Stop[]> {
    return sql.rows(
      `SELECT ${COLUMNS}, price,
         customer.active AS isCustomerActive, product.active AS isProductActive
       FROM ${WITH_CUSTOMER}
       JOIN products product ON product.business_id = s.business_id AND product.id = product_id
       WHERE s.business_id = ? AND (? IS NULL OR route_id = ?)
       ORDER BY route_id, stop_position, product.name`,
      [businessId, routeId, routeId],
    );
  }

  async save(tx: Transaction, businessId: string, subscription: Subscription): Promise<void> {
    const columns = 'customer_id, product_id, qty, frequency, start_date, paused';
    const { id, customerId, productId, qty, frequency, startDate, paused } = subscription;
    await tx.run(
      `INSERT INTO subscriptions (business_id, id, ${columns}) VALUES (?) ${orUpdate(columns)}`,
      [[businessId, id, customerId, productId, qty, frequency, startDate, paused]],
    );
  }

  async remove(tx: Transaction, businessId: string, id: string): Promise<void> {
    await tx.run('DELETE FROM subscriptions WHERE business_id = ? AND id = ?', [businessId, id]);
  }
}
