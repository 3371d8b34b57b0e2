import type { MemberAccount } from '@dohani/domain';
import type { ApiRequest } from '../api/api';
import type { Clock } from '../clock';
import type { SyncedTable } from '../database/records';
import type { Database } from '../database/sql';

export type Topic = SyncedTable | 'outbox' | 'position';

/** One user's line to one business. Its database and requests refuse to work once it is closed. */
export interface Link {
  /** The user and the business together. Unsent writes are filed under it. */
  owner: string;
  database: Database;
  clock: Clock;
  request<Answer>(request: ApiRequest): Promise<Answer>;
  /** Tells the screens what to read again. */
  announce(topics: Topic[]): void;
  /** Takes the server's word for who the user is. A new role closes this link. */
  adopt(account: MemberAccount): Promise<void>;
}

export const ownerOf = (account: MemberAccount) => `${account.userId} ${account.business.id}`;

/** A page of records can take this long on 2G. */
export const SYNC_TIMEOUT_MS = 45_000;
