import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';

const TABLES_THAT_EXPIRE = [
  'refresh_tokens',
  'sign_ins',
  'email_codes',
  'rate_limits',
  'passkey_steps',
];
const HOUR_MS = 3_600_000;

/** Only saves space: every query on these tables checks the expiry itself. */
@Injectable()
export class ExpiredRowsSweeper implements OnModuleDestroy {
  private readonly timer = setInterval(() => {
    this.sweep().catch(() => Logger.warn('Expired sign-in rows were not cleared this hour.'));
  }, HOUR_MS).unref();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async sweep(): Promise<void> {
    for (const table of TABLES_THAT_EXPIRE) {
      await this.database.run('DELETE FROM ?? WHERE expires_at < ?', [table, this.clock.now()]);
    }
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }
}
