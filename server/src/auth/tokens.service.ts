import { randomUUID } from 'node:crypto';
import type { Tokens } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import type { Sql } from '../database/sql.js';
import type { User } from '../http/access.js';
import { Refusal } from '../http/refusal.js';
import { Secrets } from './secrets.js';
import { SignInsRepository } from './sign-ins.repository.js';

const ACCESS_TOKEN_SECONDS = 15 * 60;
export const REFRESH_TOKEN_MINUTES = 90 * 24 * 60;

@Injectable()
export class TokensService {
  constructor(
    private readonly database: Database,
    private readonly signIns: SignInsRepository,
    private readonly jwt: JwtService,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {}

  signIn(userId: string): Promise<Required<Tokens>> {
    return this.database.transaction(async (sql) => {
      const signInId = randomUUID();
      await this.signIns.create(sql, signInId, userId, this.clock.now());
      return this.issue(sql, signInId, null);
    });
  }

  /**
   * A token works until one of its successors is used, so a lost answer signs nobody out.
   * An older token can only come from a copy, and ends the sign-in for both holders.
   */
  async refresh(refreshToken: string): Promise<Required<Tokens>> {
    const hash = this.secrets.hash(refreshToken);
    const tokens = await this.database.transaction(async (sql) => {
      const token = await this.signIns.findToken(sql, hash, this.clock.now());
      const signIn = token && (await this.signIns.lock(sql, token.signInId));
      if (!token || !signIn) return null;
      if ([hash, token.parentHash].includes(signIn.lastUsedTokenHash)) {
        return this.issue(sql, token.signInId, hash);
      }
      await this.signIns.end(sql, token.signInId);
      return null;
    });
    if (!tokens) throw new Refusal(401, 'signed_out');
    return tokens;
  }

  async revoke(refreshToken: string): Promise<void> {
    const token = await this.signIns.findToken(
      this.database,
      this.secrets.hash(refreshToken),
      this.clock.now(),
    );
    if (token) await this.signIns.end(this.database, token.signInId);
  }

  /** The role and business are read afresh, so that a change applies to the next request. */
  async userOf(accessToken: string): Promise<User> {
    const claims = await this.jwt
      .verifyAsync<{ sid: string }>(accessToken, {
        algorithms: ['HS256'],
        clockTimestamp: this.nowInSeconds(),
      })
      .catch(() => null);
    const user = claims && (await this.signIns.userOf(this.database, claims.sid));
    if (!user) throw new Refusal(401, 'signed_out');
    return user;
  }

  private async issue(sql: Sql, signInId: string, parentHash: string | null) {
    const refreshToken = this.secrets.random();
    await this.signIns.addToken(sql, {
      signInId,
      hash: this.secrets.hash(refreshToken),
      parentHash,
      expiresAt: this.clock.minutesFromNow(REFRESH_TOKEN_MINUTES),
    });
    const claims = { sid: signInId, iat: this.nowInSeconds() };
    return {
      accessToken: this.jwt.sign(claims, { expiresIn: ACCESS_TOKEN_SECONDS }),
      refreshToken,
    };
  }

  private nowInSeconds(): number {
    return Math.floor(this.clock.now().getTime() / 1000);
  }
}
