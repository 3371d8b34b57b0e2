import { Module } from '@nestjs/common';
import { PartiesModule } from '../parties/parties.module.js';
import { ProductsModule } from '../products/products.module.js';
import { SalesModule } from '../sales/sales.module.js';
import { DeliveriesController } from './deliveries.controller.js';
import { DeliveriesService } from './deliveries.service.js';
import { SubscriptionsController } from './subscriptions.controller.js';
import { SubscriptionsRepository } from './subscriptions.repository.js';
import { SubscriptionsService } from './subscriptions.service.js';

@Module({
  imports: [PartiesModule, ProductsModule, SalesModule],
  controllers: [SubscriptionsController, DeliveriesController],
  providers: [SubscriptionsService, SubscriptionsRepository, DeliveriesService],
})
export class SubscriptionsModule {}
