import type { Passkey } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import type { WebAuthnCredential } from '@simplewebauthn/server';
import { sqlTime, type Sql } from '../database/sql.js';

@Injectable()
export class PasskeysRepository {
  list(sql: Sql, userId: string): Promise<Passkey[]> {
    return sql.rows(
      `SELECT id, created_at AS createdAt, last_used_at AS lastUsedAt FROM passkeys
       WHERE user_id = ? ORDER BY created_at`,
      [userId],
    );
  }

  findCredential(
    sql: Sql,
    credentialId: string,
  ): Promise<(WebAuthnCredential & { userId: string }) | null> {
    return sql.row(
      `SELECT credential_id AS id, public_key AS publicKey, counter, user_id AS userId
       FROM passkeys WHERE credential_id = ?`,
      [credentialId],
    );
  }

  async add(
    sql: Sql,
    userId: string,
    passkey: Passkey,
    { id, publicKey, counter }: WebAuthnCredential,
  ): Promise<void> {
    await sql.run(
      'INSERT INTO passkeys (id, user_id, created_at, credential_id, public_key, counter) VALUES (?)',
      [[passkey.id, userId, sqlTime(passkey.createdAt), id, Buffer.from(publicKey), counter]],
    );
  }

  async noteUse(sql: Sql, credentialId: string, counter: number, now: Date): Promise<void> {
    await sql.run('UPDATE passkeys SET counter = ?, last_used_at = ? WHERE credential_id = ?', [
      counter,
      now,
      credentialId,
    ]);
  }

  async remove(sql: Sql, userId: string, id: string): Promise<void> {
    await sql.run('DELETE FROM passkeys WHERE user_id = ? AND id = ?', [userId, id]);
  }
}
