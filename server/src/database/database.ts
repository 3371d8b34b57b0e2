import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createPool, type Pool, type PoolConnection, type TypeCast } from 'mysql2/promise';
import { Clock } from '../clock.js';
import { Config } from '../config.js';
import { found } from '../http/refusal.js';
import { Sql, Transaction } from './sql.js';

/** Rows arrive as the domain has them: BOOLEAN as true or false, DATETIME(3) as an ISO instant. */
const typeCast: TypeCast = (field, next) => {
  if (field.type === 'TINY' && field.length === 1) return field.string() === '1';
  if (field.type !== 'DATETIME') return next();
  const text = field.string();
  return text && `${text.replace(' ', 'T')}Z`;
};

@Injectable()
export class Database extends Sql implements OnApplicationShutdown {
  private readonly pool: Pool;

  constructor(
    config: Config,
    private readonly clock: Clock,
  ) {
    const pool = createPool({
      uri: config.databaseUrl,
      charset: 'utf8mb4_general_ci',
      timezone: 'Z',
      dateStrings: ['DATE'],
      decimalNumbers: true,
      typeCast,
    });
    super(pool);
    this.pool = pool;
  }

  /** For rows that belong to no business, such as sign-ins. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.committed((connection) => work(new Sql(connection)));
  }

  /** For several reads that must agree with each other. It holds up no writer. */
  snapshot<Result>(read: (sql: Sql) => Promise<Result>): Promise<Result> {
    return this.committed((connection) => read(new Sql(connection)), 'REPEATABLE READ');
  }

  /**
   * Every change to a business's data runs here. Its clock row is locked first, so writers take
   * turns, stamps commit in order, and a pull that has read the clock has missed no row below it.
   */
  write<Result>(businessId: string, work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    return this.committed(async (connection) => {
      const tx = new Transaction(connection);
      const clock = await tx.row<{ last: number }>(
        'SELECT last_stamp AS last FROM businesses WHERE id = ? FOR UPDATE',
        [businessId],
      );
      const firstStamp = Math.max(this.clock.now().getTime(), found(clock).last + 1);
      tx.nextStamp = firstStamp;

      const result = await work(tx);
      if (tx.nextStamp > firstStamp) {
        await tx.run('UPDATE businesses SET last_stamp = ? WHERE id = ?', [
          tx.nextStamp - 1,
          businessId,
        ]);
      }
      return result;
    });
  }

  private async committed<Result>(
    work: (connection: PoolConnection) => Promise<Result>,
    isolation = 'READ COMMITTED',
  ) {
    const connection = await this.pool.getConnection();
    try {
      await connection.query(`SET TRANSACTION ISOLATION LEVEL ${isolation}`);
      await connection.beginTransaction();
      const result = await work(connection);
      await connection.commit();
      return result;
    } catch (error) {
      await connection.rollback().catch(() => connection.destroy());
      throw error;
    } finally {
      connection.release();
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.pool.end();
  }
}
