import type { Connection, ResultSetHeader, RowDataPacket } from 'mysql2/promise';

/** Runs statements, on the pool or inside one transaction. */
export class Sql {
  constructor(private readonly connection: Pick<Connection, 'query'>) {}

  async rows<Row>(statement: string, values: unknown[] = []): Promise<Row[]> {
    const [rows] = await this.connection.query<RowDataPacket[]>(statement, values);
    return rows as Row[];
  }

  async row<Row>(statement: string, values: unknown[] = []): Promise<Row | null> {
    const [first] = await this.rows<Row>(statement, values);
    return first ?? null;
  }

  /** Answers how many rows the statement matched. */
  async run(statement: string, values: unknown[] = []): Promise<number> {
    const [result] = await this.connection.query<ResultSetHeader>(statement, values);
    return result.affectedRows;
  }
}

/** A transaction that holds its business's clock, so that nothing else writes to that business. */
export class Transaction extends Sql {
  /** The stamp that the next changed row gets. */
  nextStamp = 0;

  takeStamp(): number {
    return this.nextStamp++;
  }

  /** Runs an UPDATE that sets `stamp = NEXT_STAMP`, which gives each row a stamp of its own. */
  async runStamping(statement: string, values: unknown[]): Promise<void> {
    await this.run('SET @stamp = ?', [this.nextStamp - 1]);
    await this.run(statement, values);
    const last = await this.row<{ stamp: number }>('SELECT @stamp AS stamp');
    this.nextStamp = Number(last?.stamp) + 1;
  }
}

export const NEXT_STAMP = '(@stamp := @stamp + 1)';

/** An ISO instant as the value of a DATETIME column. */
export const sqlTime = (instant: string | null) =>
  instant?.replace('T', ' ').replace('Z', '') ?? null;

/** Ends an INSERT so that it overwrites these columns of a row that exists. */
export function orUpdate(columns: string): string {
  const names = columns.split(',').map((name) => name.trim());
  return `ON DUPLICATE KEY UPDATE ${names.map((name) => `${name} = VALUES(${name})`).join(', ')}`;
}

/** The value for `IN (?)`, which cannot be an empty list. */
export const anyOf = (ids: readonly string[]) => (ids.length > 0 ? [...new Set(ids)] : [null]);
