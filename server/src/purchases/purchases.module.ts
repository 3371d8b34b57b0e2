import { Module } from '@nestjs/common';
import { PartiesModule } from '../parties/parties.module.js';
import { ProductsModule } from '../products/products.module.js';
import { PurchasesController } from './purchases.controller.js';
import { PurchasesRepository } from './purchases.repository.js';
import { PurchasesService } from './purchases.service.js';

@Module({
  imports: [PartiesModule, ProductsModule],
  controllers: [PurchasesController],
  providers: [PurchasesService, PurchasesRepository],
})
export class PurchasesModule {}
