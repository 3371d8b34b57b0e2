import { fileURLToPath } from 'node:url';
import { createConnection, type Connection, type RowDataPacket } from 'mysql2/promise';
import Postgrator from 'postgrator';
import { StartupError } from '../config.js';

const MIGRATIONS = fileURLToPath(new URL('../../migrations/*.sql', import.meta.url));

export async function connectOrExplain(url: string): Promise<Connection> {
  try {
    // Postgrator sets up its own table with several statements at once.
    return await createConnection({ uri: url, multipleStatements: true });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot reach the MySQL database (${message || code}): check that it is running and that DATABASE_URL is right.`,
    );
  }
}

export async function migrate(url: string): Promise<void> {
  const connection = await connectOrExplain(url);
  try {
    // Servers that start together take turns. The lock ends with the connection.
    await connection.query("SELECT GET_LOCK(LEFT(CONCAT('migrate ', DATABASE()), 64), 3600)");
    const postgrator = new Postgrator({
      driver: 'mysql',
      database: new URL(url).pathname.slice(1),
      migrationPattern: MIGRATIONS.replaceAll('\\', '/'),
      newline: 'LF',
      execQuery: async (statement) => ({
        rows: (await connection.query<RowDataPacket[]>(statement))[0],
      }),
    });
    if ((await postgrator.getDatabaseVersion()) > (await postgrator.getMaxVersion())) {
      throw new StartupError(
        'This database was written by a later release of Dohani. Run that release.',
      );
    }
    await postgrator.migrate();
  } finally {
    await connection.end();
  }
}
