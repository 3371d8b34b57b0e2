import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.js';
import { BusinessModule } from '../business/business.module.js';
import { ChartsModule } from '../charts/charts.module.js';
import { CollectionsModule } from '../collections/collections.module.js';
import { MilkmenModule } from '../milkmen/milkmen.module.js';
import { PartiesModule } from '../parties/parties.module.js';
import { ProductsModule } from '../products/products.module.js';
import { SalesModule } from '../sales/sales.module.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import { SyncController } from './sync.controller.js';
import { SyncRepository } from './sync.repository.js';

@Module({
  imports: [
    AuthModule,
    BusinessModule,
    MilkmenModule,
    ChartsModule,
    CollectionsModule,
    SalesModule,
    ProductsModule,
    PartiesModule,
  ],
  controllers: [SyncController],
  providers: [PullService, PushService, SyncRepository],
})
export class SyncModule {}
