import { Module } from '@nestjs/common';
import { ChartsModule } from '../charts/charts.module.js';
import { CollectionsModule } from '../collections/collections.module.js';
import { ReRatingController } from './re-rating.controller.js';
import { ReRatingService } from './re-rating.service.js';

@Module({
  imports: [ChartsModule, CollectionsModule],
  controllers: [ReRatingController],
  providers: [ReRatingService],
  exports: [ReRatingService],
})
export class ReRatingModule {}
