import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '../database/sql';

export async function openSqlite(): Promise<Sql> {
  const connection = await openDatabaseAsync('dohani.db');
  return (statement, values = []) => connection.getAllAsync(statement, values);
}
