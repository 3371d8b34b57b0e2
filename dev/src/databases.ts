import { randomBytes } from 'node:crypto';
import { connectOrExplain } from '@dohani/server';

const given = new URL(process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306');

function urlOf(name: string): string {
  const url = new URL(given);
  url.pathname = `/${name}`;
  return url.href;
}

async function onServer(statement: string, name: string): Promise<void> {
  const connection = await connectOrExplain(urlOf(''));
  await connection.query(statement, [name]).finally(() => connection.end());
}

async function createDatabase(name: string) {
  await onServer('CREATE DATABASE IF NOT EXISTS ??', name);
  return { url: urlOf(name), drop: () => onServer('DROP DATABASE ??', name) };
}

export const devDatabase = () => createDatabase(given.pathname.slice(1) || 'dohani_dev');

export const scratchDatabase = () =>
  createDatabase(`dohani_scratch_${randomBytes(6).toString('hex')}`);
