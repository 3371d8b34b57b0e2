import type { Invitation, Invite, Teammate } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { orUpdate, type Sql } from '../database/sql.js';

@Injectable()
export class TeamRepository {
  list(sql: Sql, businessId: string): Promise<Teammate[]> {
    return sql.rows(
      `SELECT id, email, name, role, 'active' AS status, last_sync_at AS lastSyncAt
       FROM users WHERE business_id = ?
       UNION ALL
       SELECT id, email, name, role, 'invited', NULL FROM invitations WHERE business_id = ?
       ORDER BY status, name, email`,
      [businessId, businessId],
    );
  }

  async change(sql: Sql, businessId: string, { id, name, role, status }: Teammate): Promise<void> {
    const table = status === 'invited' ? 'invitations' : 'users';
    await sql.run(`UPDATE ${table} SET name = ?, role = ? WHERE business_id = ? AND id = ?`, [
      name,
      role,
      businessId,
      id,
    ]);
  }

  async removeUser(sql: Sql, businessId: string, id: string): Promise<void> {
    await sql.run(
      `UPDATE users SET business_id = NULL, role = NULL, last_sync_at = NULL
       WHERE business_id = ? AND id = ?`,
      [businessId, id],
    );
  }

  async saveInvitation(
    sql: Sql,
    businessId: string,
    id: string,
    { email, name, role }: Invite,
  ): Promise<void> {
    await sql.run(
      `INSERT INTO invitations (business_id, id, email, name, role) VALUES (?)
       ${orUpdate('name, role')}`,
      [[businessId, id, email, name, role]],
    );
  }

  async removeInvitation(sql: Sql, businessId: string, id: string): Promise<void> {
    await sql.run('DELETE FROM invitations WHERE business_id = ? AND id = ?', [businessId, id]);
  }

  invitationsFor(
    sql: Sql,
    email: string,
  ): Promise<(Invitation & { businessId: string; name: string })[]> {
    return sql.rows(
      `SELECT invitations.id, invitations.name, role,
         business_id AS businessId, businesses.name AS businessName
       FROM invitations JOIN businesses ON businesses.id = business_id WHERE email = ?`,
      [email],
    );
  }
}
