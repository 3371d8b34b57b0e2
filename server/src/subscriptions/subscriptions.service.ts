import type { Subscription } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { found } from '../http/refusal.js';
import { PartiesService } from '../parties/parties.service.js';
import { ProductsService } from '../products/products.service.js';
import { SubscriptionsRepository } from './subscriptions.repository.js';

@Injectable()
export class SubscriptionsService {
  constructor(
    private readonly database: Database,
    private readonly subscriptions: SubscriptionsRepository,
    private readonly parties: PartiesService,
    private readonly products: ProductsService,
  ) {}

  list(businessId: string): Promise<Subscription[]> {
    return this.subscriptions.list(this.database, businessId);
  }

  async read(businessId: string, id: string): Promise<Subscription> {
    return found(await this.subscriptions.find(this.database, businessId, id));
  }

  save(businessId: string, subscription: Subscription): Promise<Subscription> {
    return this.database.write(businessId, async (tx) => {
      await this.parties.use(tx, businessId, 'customer', subscription.customerId, 'customerId');
      await this.products.use(tx, businessId, subscription.productId);
      await this.subscriptions.save(tx, businessId, subscription);
      return subscription;
    });
  }

  remove(businessId: string, id: string): Promise<void> {
    return this.database.write(businessId, async (tx) => {
      found(await this.subscriptions.find(tx, businessId, id));
      await this.subscriptions.remove(tx, businessId, id);
    });
  }
}
