import { Module } from '@nestjs/common';
import { PartiesModule } from '../parties/parties.module.js';
import { ProductsModule } from '../products/products.module.js';
import { SalesController } from './sales.controller.js';
import { SalesRepository } from './sales.repository.js';
import { SalesService } from './sales.service.js';

@Module({
  imports: [PartiesModule, ProductsModule],
  controllers: [SalesController],
  providers: [SalesService, SalesRepository],
  exports: [SalesService, SalesRepository],
})
export class SalesModule {}
