import type { Route } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { anyOf, NEXT_STAMP, orUpdate, type Sql, type Transaction } from '../database/sql.js';

/** A route's stops are stored on its customers, so that a customer is on one route at most. */
@Injectable()
export class RoutesRepository {
  async list(sql: Sql, businessId: string): Promise<Route[]> {
    const routes = await sql.rows<Omit<Route, 'stopOrder'>>(
      'SELECT id, name FROM routes WHERE business_id = ? ORDER BY name',
      [businessId],
    );
    const stops = await sql.rows<{ id: string; routeId: string }>(
      `SELECT id, route_id AS routeId FROM parties
       WHERE business_id = ? AND route_id IS NOT NULL ORDER BY stop_position`,
      [businessId],
    );
    return routes.map((route) => ({
      ...route,
      stopOrder: stops.filter((stop) => stop.routeId === route.id).map((stop) => stop.id),
    }));
  }

  async find(sql: Sql, businessId: string, id: string): Promise<Route | undefined> {
    return (await this.list(sql, businessId)).find((route) => route.id === id);
  }

  async save(tx: Transaction, businessId: string, { id, name, stopOrder }: Route): Promise<void> {
    await tx.run(`INSERT INTO routes (business_id, id, name) VALUES (?) ${orUpdate('name')}`, [
      [businessId, id, name],
    ]);
    await this.clearStops(tx, businessId, id);
    await tx.runStamping(
      `UPDATE parties SET route_id = ?, stop_position = FIELD(id, ?), stamp = ${NEXT_STAMP}
       WHERE business_id = ? AND id IN (?)`,
      [id, anyOf(stopOrder), businessId, anyOf(stopOrder)],
    );
  }

  async remove(tx: Transaction, businessId: string, id: string): Promise<void> {
    await this.clearStops(tx, businessId, id);
    await tx.run('DELETE FROM routes WHERE business_id = ? AND id = ?', [businessId, id]);
  }

  private clearStops(tx: Transaction, businessId: string, id: string): Promise<void> {
    return tx.runStamping(
      `UPDATE parties SET route_id = NULL, stamp = ${NEXT_STAMP}
       WHERE business_id = ? AND route_id = ?`,
      [businessId, id],
    );
  }
}
