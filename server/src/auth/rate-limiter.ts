import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import { Refusal } from '../http/refusal.js';
import { Secrets } from './secrets.js';

/** A mobile network puts many phones behind one address, so a client gets more than a mailbox. */
const HOURLY_LIMITS = {
  requestsPerAddress: 10,
  requestsPerClient: 300,
  failuresPerAddress: 10,
  failuresPerClient: 100,
};
type Limit = keyof typeof HOURLY_LIMITS;

/** Counts in MySQL, so that a limit holds across servers and restarts. */
@Injectable()
export class RateLimiter {
  constructor(
    private readonly database: Database,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  async count(limit: Limit, subject: string): Promise<void> {
    const key = this.secrets.hash(limit, subject);
    const now = this.clock.now();
    await this.database.run(
      `INSERT INTO rate_limits (subject_hash, hits, expires_at) VALUES (?, 0, ?)
       ON DUPLICATE KEY UPDATE
         hits = IF(expires_at > ?, hits, 0),
         expires_at = IF(expires_at > ?, expires_at, VALUES(expires_at))`,
      [key, this.clock.minutesFromNow(60), now, now],
    );
    const counted = await this.database.run(
      'UPDATE rate_limits SET hits = hits + 1 WHERE subject_hash = ? AND hits < ?',
      [key, HOURLY_LIMITS[limit]],
    );
    if (counted === 0) throw new Refusal(429, 'too_many_requests');
  }

  async takeBack(limit: Limit, subject: string): Promise<void> {
    const key = this.secrets.hash(limit, subject);
    await this.database.run('UPDATE rate_limits SET hits = hits - 1 WHERE subject_hash = ?', [key]);
  }
}
