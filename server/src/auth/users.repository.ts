import { randomUUID } from 'node:crypto';
import type { Role } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { orUpdate, type Sql } from '../database/sql.js';
import { found } from '../http/refusal.js';

@Injectable()
export class UsersRepository {
  async findOrCreate(sql: Sql, email: string): Promise<string> {
    await sql.run(`INSERT INTO users (id, email) VALUES (?, ?) ${orUpdate('email')}`, [
      randomUUID(),
      email,
    ]);
    return found(await sql.row<{ id: string }>('SELECT id FROM users WHERE email = ?', [email])).id;
  }

  /** False when the user already has a business. */
  async join(
    sql: Sql,
    businessId: string,
    user: { userId: string; name: string | null; role: Role },
  ): Promise<boolean> {
    const joined = await sql.run(
      'UPDATE users SET business_id = ?, role = ?, name = ? WHERE id = ? AND business_id IS NULL',
      [businessId, user.role, user.name, user.userId],
    );
    return joined > 0;
  }

  /** Kept to the minute, so that most pulls write nothing. */
  async noteSync(sql: Sql, userId: string, now: Date): Promise<void> {
    await sql.run(
      `UPDATE users SET last_sync_at = ?
       WHERE id = ? AND (last_sync_at IS NULL OR last_sync_at < ? - INTERVAL 1 MINUTE)`,
      [now, userId, now],
    );
  }
}
