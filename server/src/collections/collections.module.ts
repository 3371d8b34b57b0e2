import { Module } from '@nestjs/common';
import { MilkmenModule } from '../milkmen/milkmen.module.js';
import { CollectionsController } from './collections.controller.js';
import { CollectionsRepository } from './collections.repository.js';
import { CollectionsService } from './collections.service.js';
import { HistoryRepository } from './history.repository.js';

@Module({
  imports: [MilkmenModule],
  controllers: [CollectionsController],
  providers: [CollectionsService, CollectionsRepository, HistoryRepository],
  exports: [CollectionsService, CollectionsRepository, HistoryRepository],
})
export class CollectionsModule {}
