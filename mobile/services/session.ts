import {
  BUSINESS_HEADER,
  isMember,
  type Account,
  type MemberAccount,
  type Tokens,
} from '@dohani/domain';
import { Api, type ApiRequest } from './api/api';
import { openClock, type Clock } from './clock';
import { readFact, writeFact } from './database/facts';
import { openDatabase } from './database/open-database';
import type { Database } from './database/sql';
import type { CoreDevice } from './device';
import { ProblemError, problemOf } from './problem-error';
import { Queue } from './queue';
import { Signal } from './signal';
import { ownerOf, type Topic } from './sync/link';
import { Sync, type SyncEvent } from './sync/sync';
import { restartCopy } from './sync/synced-copy';

export const identityOf = (account: Account | null) =>
  [account?.userId, account?.business?.id, account?.role].join();

/** Refusals that mean the owner has removed this user or changed their role. */
const MEMBERSHIP_PROBLEMS = ['no_business', 'other_business', 'not_allowed'];

/** Who is signed in on this device, and their copy of their business. */
export class Session {
  readonly accountChanged = new Signal<{ account: Account | null; isNewIdentity: boolean }>();
  readonly dataChanged = new Signal<Topic[]>();
  readonly syncEvents = new Signal<SyncEvent>();
  account: Account | null = null;
  /** Null unless the user belongs to a business. */
  sync: Sync | null = null;
  private readonly changes = new Queue();

  private constructor(
    readonly api: Api,
    readonly clock: Clock,
    private readonly database: Database,
  ) {
    api.refreshRefused.listen(() => void this.signOut());
  }

  /** Needs no network, so that the app opens in airplane mode. */
  static async open(device: CoreDevice): Promise<Session> {
    const clock = await openClock(device);
    const api = new Api(device.http, device.tokens, (time) => clock.correct(time));
    const database = await openDatabase(await device.openSqlite());
    const session = new Session(api, clock, database);

    session.account = await readFact(database.read, 'account');
    if (!(await api.restoreTokens())) await session.become(null);
    if (isMember(session.account)) session.sync = session.syncFor(session.account);
    // The app was closed between getting its tokens and learning whose they are.
    if (api.isSignedIn && !session.account) await session.reloadAccount().catch(() => undefined);
    return session;
  }

  async signIn(tokens: Tokens): Promise<void> {
    await this.api.replaceTokens(tokens);
    await this.reloadAccount();
  }

  async reloadAccount(): Promise<void> {
    const account = await this.api.request<Account>({ url: '/me' });
    if (this.api.isSignedIn) await this.become(account);
  }

  async signOut(): Promise<void> {
    this.sync = null;
    await this.api.signOut();
    await this.become(null);
  }

  /** This user's unsent writes, for whichever business they were made. */
  async countUnsent(): Promise<number> {
    const rows = await this.database.read('SELECT id FROM outbox WHERE owner LIKE ?', [
      `${this.account?.userId} %`,
    ]);
    return rows.length;
  }

  private become(account: Account | null): Promise<void> {
    return this.changes.add(async () => {
      if (JSON.stringify(account) === JSON.stringify(this.account)) return;
      const isNewIdentity = identityOf(account) !== identityOf(this.account);
      if (isNewIdentity) {
        this.sync = null;
        await this.database.transaction((sql) => restartCopy(sql, account));
        if (isMember(account)) this.sync = this.syncFor(account);
      } else if (account) {
        await this.database.transaction((sql) => writeFact(sql, 'account', account));
      }
      this.account = account;
      this.accountChanged.emit({ account, isNewIdentity });
    });
  }

  /** A sync that has been replaced can touch nothing, so a late answer never reaches the next user. */
  private syncFor(account: MemberAccount): Sync {
    const whileOpen = <Result>(work: () => Promise<Result>) =>
      this.sync === sync ? work() : Promise.reject(new ProblemError({ code: 'signed_out' }));

    const sync: Sync = new Sync(
      {
        owner: ownerOf(account),
        clock: this.clock,
        database: {
          read: (statement, values) => whileOpen(() => this.database.read(statement, values)),
          transaction: (work) => whileOpen(() => this.database.transaction(work)),
        },
        request: (request) => whileOpen(() => this.requestAs(account, request)),
        adopt: (latest) => whileOpen(() => this.become(latest)),
        announce: (topics) => this.dataChanged.emit(topics),
      },
      (event) => this.sync === sync && this.syncEvents.emit(event),
    );
    return sync;
  }

  private async requestAs<Answer>(account: MemberAccount, request: ApiRequest): Promise<Answer> {
    try {
      return await this.api.request({
        ...request,
        headers: { [BUSINESS_HEADER]: account.business.id },
      });
    } catch (error) {
      if (MEMBERSHIP_PROBLEMS.includes(problemOf(error).code)) await this.reloadAccount();
      throw error;
    }
  }
}
