import { createHmac, randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Config } from '../config.js';

@Injectable()
export class Secrets {
  constructor(private readonly config: Config) {}

  random(): string {
    return randomBytes(32).toString('base64url');
  }

  /** Keyed, so that a copy of the database is not enough to try all million codes. */
  hash(...parts: string[]): string {
    return createHmac('sha256', this.config.tokenSecret)
      .update(JSON.stringify(parts))
      .digest('hex');
  }
}
