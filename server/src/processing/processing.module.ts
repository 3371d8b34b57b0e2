import { Module } from '@nestjs/common';
import { ProductsModule } from '../products/products.module.js';
import { ProcessingController } from './processing.controller.js';
import { ProcessingRepository } from './processing.repository.js';
import { ProcessingService } from './processing.service.js';

@Module({
  imports: [ProductsModule],
  controllers: [ProcessingController],
  providers: [ProcessingService, ProcessingRepository],
})
export class ProcessingModule {}
