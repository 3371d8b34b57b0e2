import { Injectable } from '@nestjs/common';
import { Secrets } from '../auth/secrets.js';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';

type Step = 'ticket' | 'new-challenge' | 'challenge' | 'code';
const STEP_MINUTES = 5;

/** Secrets that carry a user from one step of a passkey ceremony to the next. Each works once. */
@Injectable()
export class PasskeySteps {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async remember(step: Step, secret: string, userId: string | null): Promise<void> {
    const row = [this.secrets.hash(step, secret), userId, this.clock.minutesFromNow(STEP_MINUTES)];
    await this.database.run(
      'INSERT INTO passkey_steps (secret_hash, user_id, expires_at) VALUES (?)',
      [row],
    );
  }

  /** Null when the secret is unknown, expired or already spent. */
  async spend(step: Step, secret: string) {
    const hash = this.secrets.hash(step, secret);
    const holder = await this.database.row<{ userId: string | null; email: string | null }>(
      `SELECT user_id AS userId, email FROM passkey_steps LEFT JOIN users ON users.id = user_id
       WHERE secret_hash = ? AND expires_at > ?`,
      [hash, this.clock.now()],
    );
    const spent = await this.database.run('DELETE FROM passkey_steps WHERE secret_hash = ?', [
      hash,
    ]);
    return spent > 0 ? holder : null;
  }
}
