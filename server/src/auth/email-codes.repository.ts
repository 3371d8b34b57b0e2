import { Injectable } from '@nestjs/common';
import { orUpdate, type Sql } from '../database/sql.js';

@Injectable()
export class EmailCodesRepository {
  async replace(sql: Sql, email: string, codeHash: string, expiresAt: Date): Promise<void> {
    await sql.run(
      `INSERT INTO email_codes (email, code_hash, tries, expires_at) VALUES (?, ?, 0, ?)
       ${orUpdate('code_hash, tries, expires_at')}`,
      [email, codeHash, expiresAt],
    );
  }

  /** False when the code has expired or has no tries left. */
  async takeTry(sql: Sql, email: string, maxTries: number, now: Date): Promise<boolean> {
    const taken = await sql.run(
      'UPDATE email_codes SET tries = tries + 1 WHERE email = ? AND tries < ? AND expires_at > ?',
      [email, maxTries, now],
    );
    return taken > 0;
  }

  async spend(sql: Sql, email: string, codeHash: string): Promise<boolean> {
    const spent = await sql.run('DELETE FROM email_codes WHERE email = ? AND code_hash = ?', [
      email,
      codeHash,
    ]);
    return spent > 0;
  }
}
