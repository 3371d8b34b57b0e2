import type { RecordByKind, WriteKind } from '@dohani/domain';
import isEqual from 'fast-deep-equal';
import type { Sql } from '../database/sql';
import type { KindAndRecord } from './outbox';

/** An edit made here that lost to a later one. It is kept until the user has seen it. */
export interface LostEdit {
  position: number;
  mine: KindAndRecord;
  winner: KindAndRecord;
}

/** Fields that the server fills in or works out. A difference in these loses nobody's work. */
const NOT_THE_USERS = [
  'updatedAt',
  'createdAt',
  'code',
  'amount',
  'corrected',
  'billId',
  'finalBillNumber',
];

export async function noteIfLost(
  sql: Sql,
  owner: string,
  sent: KindAndRecord,
  winner: RecordByKind[WriteKind],
): Promise<void> {
  const stored = new Map(Object.entries(winner));
  const isLost = Object.entries(sent.record).some(
    ([field, value]) => !NOT_THE_USERS.includes(field) && !isEqual(value, stored.get(field)),
  );
  if (!isLost || (sent.record.deletedAt && winner.deletedAt)) return;
  await sql('INSERT INTO lost_edits (owner, kind, record, winner) VALUES (?, ?, ?, ?)', [
    owner,
    sent.kind,
    JSON.stringify(sent.record),
    JSON.stringify(winner),
  ]);
}

export async function selectLostEdits(sql: Sql, owner: string): Promise<LostEdit[]> {
  const rows = await sql<{ edit: string }>(
    `SELECT json_object('position', rowid,
       'mine', json_object('kind', kind, 'record', json(record)),
       'winner', json_object('kind', kind, 'record', json(winner))) AS edit
     FROM lost_edits WHERE owner = ?`,
    [owner],
  );
  return rows.map((row) => JSON.parse(row.edit) as LostEdit);
}

export async function forgetLostEdit(sql: Sql, { position }: LostEdit): Promise<void> {
  await sql('DELETE FROM lost_edits WHERE rowid = ?', [position]);
}
