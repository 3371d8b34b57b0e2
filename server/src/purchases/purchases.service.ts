import {
  totalOfLines,
  type DatedQuery,
  type Page,
  type Trade,
  type TradeWrite,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { found } from '../http/refusal.js';
import { PartiesService } from '../parties/parties.service.js';
import { ProductsService } from '../products/products.service.js';
import { goodsIn, movesBetween } from '../products/stock-moves.js';
import { PurchasesRepository } from './purchases.repository.js';

const stockMovesOf = ({ date, lines }: Trade) => goodsIn(date, lines);

@Injectable()
export class PurchasesService {
  constructor(
    private readonly database: Database,
    private readonly purchases: PurchasesRepository,
    private readonly parties: PartiesService,
    private readonly products: ProductsService,
  ) {}

  list(businessId: string, query: DatedQuery): Promise<Page<Trade>> {
    return this.purchases.list(this.database, businessId, query);
  }

  async read(businessId: string, id: string): Promise<Trade> {
    return found(await this.purchases.find(this.database, businessId, id));
  }

  save(businessId: string, write: TradeWrite): Promise<Trade> {
    const purchase = { ...write, total: totalOfLines(write.lines) };
    return this.database.write(businessId, async (tx) => {
      const before = await this.purchases.find(tx, businessId, write.id);
      if (write.partyId)
        await this.parties.use(tx, businessId, 'supplier', write.partyId, 'partyId');
      await this.products.moveStock(tx, businessId, movesBetween(before, purchase, stockMovesOf));
      await this.purchases.save(tx, businessId, purchase);
      return purchase;
    });
  }

  remove(businessId: string, id: string): Promise<void> {
    return this.database.write(businessId, async (tx) => {
      const purchase = found(await this.purchases.find(tx, businessId, id));
      await this.products.moveStock(tx, businessId, movesBetween(purchase, null, stockMovesOf));
      await this.purchases.remove(tx, businessId, id);
    });
  }
}
