import type { Route } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { found, Refusal } from '../http/refusal.js';
import { PartiesRepository } from './parties.repository.js';
import { RoutesRepository } from './routes.repository.js';

@Injectable()
export class RoutesService {
  constructor(
    private readonly database: Database,
    private readonly routes: RoutesRepository,
    private readonly parties: PartiesRepository,
  ) {}

  list(businessId: string): Promise<Route[]> {
    return this.routes.list(this.database, businessId);
  }

  async read(businessId: string, id: string): Promise<Route> {
    return found(await this.routes.find(this.database, businessId, id));
  }

  save(businessId: string, write: Route): Promise<Route> {
    const route = { ...write, stopOrder: [...new Set(write.stopOrder)] };
    return this.database.write(businessId, async (tx) => {
      const customers = await this.parties.find(tx, businessId, 'customer', route.stopOrder);
      if (customers.filter((customer) => !customer.deletedAt).length < route.stopOrder.length) {
        throw new Refusal(422, 'unknown_party', { field: 'stopOrder' });
      }
      await this.routes.save(tx, businessId, route);
      return route;
    });
  }

  remove(businessId: string, id: string): Promise<void> {
    return this.database.write(businessId, async (tx) => {
      found(await this.routes.find(tx, businessId, id));
      await this.routes.remove(tx, businessId, id);
    });
  }
}
