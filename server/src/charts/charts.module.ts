import { Module } from '@nestjs/common';
import { ChartsController } from './charts.controller.js';
import { ChartsRepository } from './charts.repository.js';
import { ChartsService } from './charts.service.js';

@Module({
  controllers: [ChartsController],
  providers: [ChartsService, ChartsRepository],
  exports: [ChartsRepository],
})
export class ChartsModule {}
