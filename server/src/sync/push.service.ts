import {
  collectionSchema,
  milkmanSchema,
  saleSchema,
  type PushAnswer,
  type WriteKind,
  type WriteResult,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import type { AnyObjectSchema, InferType } from 'yup';
import { CollectionsService } from '../collections/collections.service.js';
import { Database } from '../database/database.js';
import type { Member } from '../http/access.js';
import { Refusal } from '../http/refusal.js';
import { validated } from '../http/validation.js';
import { MilkmenService } from '../milkmen/milkmen.service.js';
import { SalesService } from '../sales/sales.service.js';
import { refusedResult } from './latest-wins.js';

const UNKNOWN_KIND = refusedResult(new Refusal(400, 'not_a_choice', { field: 'kind' }));

/** One write of a push, and the place for its answer. */
interface Slot {
  sent: { kind?: unknown; record?: unknown } | null;
  result?: WriteResult;
}

@Injectable()
export class PushService {
  constructor(
    private readonly database: Database,
    private readonly milkmen: MilkmenService,
    private readonly collections: CollectionsService,
    private readonly sales: SalesService,
  ) {}

  /** A refused write blocks no other. */
  async push(member: Member, writes: unknown[]): Promise<PushAnswer> {
    const slots = writes.map((sent) => ({ sent }) as Slot);
    // Checking is slow, so it is done before the business's clock is locked.
    const milkmen = wellFormed(slots, 'milkman', milkmanSchema);
    const entries = wellFormed(slots, 'collection', collectionSchema);
    const sales = wellFormed(slots, 'sale', saleSchema);

    await this.database.write(member.businessId, async (tx) => {
      await answer(milkmen, (records) => this.milkmen.write(tx, member, records));
      await answer(entries, (records) => this.collections.write(tx, member, records));
      await answer(sales, (records) => this.sales.write(tx, member, records));
    });
    return { results: slots.map((slot) => slot.result ?? UNKNOWN_KIND) };
  }
}

/** The valid records of one kind. The others are given their refusal. */
function wellFormed<Schema extends AnyObjectSchema>(
  slots: Slot[],
  kind: WriteKind,
  schema: Schema,
) {
  const records = new Map<Slot, InferType<Schema>>();
  for (const slot of slots) {
    try {
      if (slot.sent?.kind === kind) records.set(slot, validated(schema, slot.sent.record));
    } catch (error) {
      slot.result = refusedResult(error);
    }
  }
  return records;
}

async function answer<Write>(
  records: Map<Slot, Write>,
  write: (records: Write[]) => Promise<WriteResult[]>,
): Promise<void> {
  if (records.size === 0) return;
  const results = await write([...records.values()]);
  [...records.keys()].forEach((slot, index) => (slot.result = results[index]));
}
