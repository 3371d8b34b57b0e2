import { Module } from '@nestjs/common';
import { LedgersModule } from '../ledgers/ledgers.module.js';
import { ReRatingModule } from '../re-rating/re-rating.module.js';
import { BillEntriesRepository } from './bill-entries.repository.js';
import { BillsController } from './bills.controller.js';
import { BillsRepository } from './bills.repository.js';
import { BillsService } from './bills.service.js';

@Module({
  imports: [LedgersModule, ReRatingModule],
  controllers: [BillsController],
  providers: [BillsService, BillsRepository, BillEntriesRepository],
})
export class BillsModule {}
