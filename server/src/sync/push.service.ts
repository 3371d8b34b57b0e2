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

type SentWrite = { kind?: unknown; record?: unknown } | null;

@Injectable()
export class PushService {
  constructor(
    private readonly database: Database,
    private readonly milkmen: MilkmenService,
    private readonly collections: CollectionsService,
    private readonly sales: SalesService,
  ) {}

  /** Answers each write in the place where it was sent. A refused one blocks no other. */
  async push(member: Member, writes: unknown[]): Promise<PushAnswer> {
    const answers = new Map<number, WriteResult | undefined>();

    // Checking is slow, so it is done now, and only the returned step holds the business's clock.
    function prepare<Schema extends AnyObjectSchema>(kind: WriteKind, schema: Schema) {
      const valid = new Map<number, InferType<Schema>>();
      for (const [place, write] of (writes as SentWrite[]).entries()) {
        try {
          if (write?.kind === kind) valid.set(place, validated(schema, write.record));
        } catch (error) {
          answers.set(place, refusedResult(error));
        }
      }
      return async (apply: (records: InferType<Schema>[]) => Promise<WriteResult[]>) => {
        const results = valid.size > 0 ? await apply([...valid.values()]) : [];
        [...valid.keys()].forEach((place, index) => answers.set(place, results[index]));
      };
    }

    const withMilkmen = prepare('milkman', milkmanSchema);
    const withEntries = prepare('collection', collectionSchema);
    const withSales = prepare('sale', saleSchema);
    await this.database.write(member.businessId, async (tx) => {
      await withMilkmen((records) => this.milkmen.write(tx, member, records));
      await withEntries((records) => this.collections.write(tx, member, records));
      await withSales((records) => this.sales.write(tx, member, records));
    });

    const unknownKind = refusedResult(new Refusal(400, 'not_a_choice', { field: 'kind' }));
    return { results: writes.map((_, place) => answers.get(place) ?? unknownKind) };
  }
}
