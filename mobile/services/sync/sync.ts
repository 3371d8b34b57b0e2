import type { Period, Problem, WriteKind } from '@dohani/domain';
import { problemOf } from '../problem-error';
import { Queue } from '../queue';
import type { Link } from './link';
import { loadOlder, missingPart, type DatedTable } from './load-older';
import { forgetLostEdit, type LostEdit } from './lost-edits';
import { discard, saveLocally, setProblem, type Edit, type KindAndRecord } from './outbox';
import { pullAll } from './pull';
import { pushAll } from './push';

export type SyncEvent =
  | { type: 'wanted' }
  | { type: 'started' }
  | { type: 'progressed'; received: number }
  | { type: 'ended'; problem: Problem | null };

/** Keeps one user's copy of one business in step with the server. */
export class Sync {
  /** Exchanges never overlap, so an older answer cannot overwrite a newer one. */
  private readonly exchanges = new Queue();
  private waiting: Promise<Problem | null> | null = null;
  private lastProblem: Problem | null = null;

  constructor(
    readonly link: Link,
    private readonly report: (event: SyncEvent) => void,
  ) {}

  /** Resolves once the record is safely on the device. Sending follows by itself. */
  async save<Kind extends WriteKind>(kind: Kind, edit: Edit<Kind>): Promise<void> {
    await saveLocally(this.link, kind, edit);
    this.report({ type: 'wanted' });
  }

  /** Pushes, then pulls. Answers what stopped it, or null. Calls made meanwhile share the next run. */
  run(): Promise<Problem | null> {
    return (this.waiting ??= this.exchanges.add(() => {
      this.waiting = null;
      return this.exchange();
    }));
  }

  async retry(item: KindAndRecord): Promise<void> {
    await this.link.database.transaction((sql) => setProblem(sql, this.link.owner, item, null));
    this.link.announce(['outbox']);
    await this.run();
  }

  async discard(item: KindAndRecord): Promise<void> {
    await discard(this.link, item);
    this.report({ type: 'wanted' });
  }

  async acknowledge(edit: LostEdit): Promise<void> {
    await this.link.database.transaction((sql) => forgetLostEdit(sql, edit));
    this.link.announce(['outbox']);
  }

  /** Makes sure that the device holds a period, even one from before its first pull. */
  async cover(table: DatedTable, period: Period): Promise<void> {
    const missing = await missingPart(this.link, table, period);
    if (missing) await this.exchanges.add(() => loadOlder(this.link, table, missing));
  }

  private async exchange(): Promise<Problem | null> {
    this.report({ type: 'started' });
    try {
      await pushAll(this.link, { cautious: this.lastProblem !== null });
      await pullAll(this.link, (received) => this.report({ type: 'progressed', received }));
      this.lastProblem = null;
    } catch (error) {
      this.lastProblem = problemOf(error);
    }
    this.report({ type: 'ended', problem: this.lastProblem });
    return this.lastProblem;
  }
}
