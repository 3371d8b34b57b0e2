import type { Party, PartyKind } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import {
  anyOf,
  NEXT_STAMP,
  orUpdate,
  sqlTime,
  type Sql,
  type Transaction,
} from '../database/sql.js';
import { changedIn, type StampWindow } from '../sync/stamp-window.js';

const SELECT = `SELECT id, name, phone, route_id AS routeId, opening_balance AS openingBalance,
  active, deleted_at AS deletedAt FROM parties`;

@Injectable()
export class PartiesRepository {
  list(sql: Sql, businessId: string, kind: PartyKind): Promise<Party[]> {
    return sql.rows(
      `${SELECT} WHERE business_id = ? AND kind = ? AND deleted_at IS NULL ORDER BY name`,
      [businessId, kind],
    );
  }

  find(sql: Sql, businessId: string, kind: PartyKind, ids: string[]): Promise<Party[]> {
    return sql.rows(`${SELECT} WHERE business_id = ? AND kind = ? AND id IN (?)`, [
      businessId,
      kind,
      anyOf(ids),
    ]);
  }

  changedCustomers(sql: Sql, businessId: string, window: StampWindow): Promise<Party[]> {
    const { where, values } = changedIn(businessId, window);
    return sql.rows(
      `${SELECT} FORCE INDEX (by_stamp) WHERE ${where} AND kind = 'customer'`,
      values,
    );
  }

  async hasHistory(sql: Sql, businessId: string, id: string): Promise<boolean> {
    const party = await sql.row(
      `SELECT 1 FROM parties p WHERE business_id = ? AND id = ? AND (
         EXISTS (SELECT 1 FROM sales WHERE business_id = p.business_id AND party_id = p.id) OR
         EXISTS (SELECT 1 FROM purchases WHERE business_id = p.business_id AND party_id = p.id) OR
         EXISTS (SELECT 1 FROM payments WHERE business_id = p.business_id AND party_id = p.id) OR
         EXISTS (SELECT 1 FROM subscriptions WHERE business_id = p.business_id AND customer_id = p.id))`,
      [businessId, id],
    );
    return party !== null;
  }

  /** A customer who joins a route gets the stamp as their position, which puts them last. */
  async save(tx: Transaction, businessId: string, kind: PartyKind, party: Party): Promise<void> {
    const columns = 'name, phone, opening_balance, active, deleted_at, stamp';
    const stamp = tx.takeStamp();
    const { id, routeId, name, phone, openingBalance, active, deletedAt } = party;
    await tx.run(
      `INSERT INTO parties (business_id, id, kind, route_id, stop_position, ${columns}) VALUES (?)
       ${orUpdate(columns)},
         stop_position = IF(route_id <=> VALUES(route_id), stop_position, VALUES(stop_position)),
         route_id = VALUES(route_id)`,
      [
        [
          businessId,
          id,
          kind,
          routeId,
          stamp,
          name,
          phone,
          openingBalance,
          active,
          sqlTime(deletedAt),
          stamp,
        ],
      ],
    );
  }

  /** For a party that was deleted while someone still held a record that names it. */
  async restoreAsInactive(tx: Transaction, businessId: string, ids: string[]): Promise<void> {
    await tx.runStamping(
      `UPDATE parties SET deleted_at = NULL, active = FALSE, stamp = ${NEXT_STAMP}
       WHERE business_id = ? AND id IN (?) AND deleted_at IS NOT NULL`,
      [businessId, anyOf(ids)],
    );
  }
}
