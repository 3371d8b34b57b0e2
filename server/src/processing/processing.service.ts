import type { DatedQuery, Page, ProcessingBatch } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { found } from '../http/refusal.js';
import { ProductsService } from '../products/products.service.js';
import { goodsIn, movesBetween } from '../products/stock-moves.js';
import { ProcessingRepository } from './processing.repository.js';

const stockMovesOf = ({ date, outputs }: ProcessingBatch) => goodsIn(date, outputs);

@Injectable()
export class ProcessingService {
  constructor(
    private readonly database: Database,
    private readonly batches: ProcessingRepository,
    private readonly products: ProductsService,
  ) {}

  list(businessId: string, query: DatedQuery): Promise<Page<ProcessingBatch>> {
    return this.batches.list(this.database, businessId, query);
  }

  async read(businessId: string, id: string): Promise<ProcessingBatch> {
    return found(await this.batches.find(this.database, businessId, id));
  }

  save(businessId: string, batch: ProcessingBatch): Promise<ProcessingBatch> {
    return this.database.write(businessId, async (tx) => {
      const before = await this.batches.find(tx, businessId, batch.id);
      await this.products.moveStock(tx, businessId, movesBetween(before, batch, stockMovesOf));
      await this.batches.save(tx, businessId, batch);
      return batch;
    });
  }

  remove(businessId: string, id: string): Promise<void> {
    return this.database.write(businessId, async (tx) => {
      const batch = found(await this.batches.find(tx, businessId, id));
      await this.products.moveStock(tx, businessId, movesBetween(batch, null, stockMovesOf));
      await this.batches.remove(tx, businessId, id);
    });
  }
}
