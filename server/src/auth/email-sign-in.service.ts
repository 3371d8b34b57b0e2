import { randomInt } from 'node:crypto';
import type { CodeAnswer, CodeRequest, Tokens } from '@dohani/domain';
import { Injectable, Logger } from '@nestjs/common';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import { Refusal } from '../http/refusal.js';
import { Mailer } from '../mail/mailer.js';
import { CODE_MINUTES, codeMail } from './code-mail.js';
import { EmailCodesRepository } from './email-codes.repository.js';
import { RateLimiter } from './rate-limiter.js';
import { Secrets } from './secrets.js';
import { TokensService } from './tokens.service.js';
import { UsersRepository } from './users.repository.js';

const TRIES_PER_CODE = 5;

/** Users are looked at only after a right code, so no answer shows who has an account. */
@Injectable()
export class EmailSignInService {
  private readonly logger = new Logger(EmailSignInService.name);

  constructor(
    private readonly database: Database,
    private readonly codes: EmailCodesRepository,
    private readonly users: UsersRepository,
    private readonly tokens: TokensService,
    private readonly limiter: RateLimiter,
    private readonly secrets: Secrets,
    private readonly mailer: Mailer,
    private readonly clock: Clock,
  ) {}

  async sendCode({ email, language }: CodeRequest, client: string): Promise<void> {
    await this.limiter.count('requestsPerClient', client);
    await this.limiter.count('requestsPerAddress', email);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await this.codes.replace(
      this.database,
      email,
      this.secrets.hash(email, code),
      this.clock.minutesFromNow(CODE_MINUTES),
    );
    try {
      await this.mailer.send(codeMail(email, code, language));
    } catch (error) {
      this.logger.error({ mailError: (error as NodeJS.ErrnoException).code });
      throw new Refusal(502, 'mail_not_sent');
    }
  }

  async verify({ email, code }: CodeAnswer, client: string): Promise<Required<Tokens>> {
    // Counted as a failure until it succeeds, so that guesses sent at once cannot outrun the limit.
    await this.limiter.count('failuresPerClient', client);
    await this.limiter.count('failuresPerAddress', email);

    const isRight =
      (await this.codes.takeTry(this.database, email, TRIES_PER_CODE, this.clock.now())) &&
      (await this.codes.spend(this.database, email, this.secrets.hash(email, code)));
    if (!isRight) throw new Refusal(401, 'wrong_code', { field: 'code' });

    await this.limiter.takeBack('failuresPerClient', client);
    await this.limiter.takeBack('failuresPerAddress', email);
    return this.tokens.signIn(await this.users.findOrCreate(this.database, email));
  }
}
