import { Injectable } from '@nestjs/common';
import type { Sql } from '../database/sql.js';
import type { User } from '../http/access.js';

interface StoredToken {
  signInId: string;
  parentHash: string | null;
}

@Injectable()
export class SignInsRepository {
  async create(sql: Sql, id: string, userId: string, expiresAt: Date): Promise<void> {
    await sql.run('INSERT INTO sign_ins (id, user_id, expires_at) VALUES (?, ?, ?)', [
      id,
      userId,
      expiresAt,
    ]);
  }

  lock(sql: Sql, id: string): Promise<{ lastUsedTokenHash: string | null } | null> {
    return sql.row(
      'SELECT last_used_token_hash AS lastUsedTokenHash FROM sign_ins WHERE id = ? FOR UPDATE',
      [id],
    );
  }

  async end(sql: Sql, id: string): Promise<void> {
    await sql.run('DELETE FROM sign_ins WHERE id = ?', [id]);
  }

  findToken(sql: Sql, hash: string, now: Date): Promise<StoredToken | null> {
    return sql.row(
      `SELECT sign_in_id AS signInId, parent_hash AS parentHash FROM refresh_tokens
       WHERE token_hash = ? AND expires_at > ?`,
      [hash, now],
    );
  }

  async addToken(sql: Sql, token: StoredToken & { hash: string; expiresAt: Date }): Promise<void> {
    const { hash, parentHash, expiresAt, signInId } = token;
    await sql.run(
      'INSERT INTO refresh_tokens (token_hash, parent_hash, expires_at, sign_in_id) VALUES (?)',
      [[hash, parentHash, expiresAt, signInId]],
    );
    await sql.run('UPDATE sign_ins SET last_used_token_hash = ?, expires_at = ? WHERE id = ?', [
      parentHash,
      expiresAt,
      signInId,
    ]);
  }

  userOf(sql: Sql, signInId: string): Promise<User | null> {
    return sql.row(
      `SELECT users.id AS userId, email, name, business_id AS businessId, role
       FROM sign_ins JOIN users ON users.id = sign_ins.user_id WHERE sign_ins.id = ?`,
      [signInId],
    );
  }
}
