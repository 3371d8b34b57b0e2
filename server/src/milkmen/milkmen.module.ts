import { Module } from '@nestjs/common';
import { MilkmenController } from './milkmen.controller.js';
import { MilkmenRepository } from './milkmen.repository.js';
import { MilkmenService } from './milkmen.service.js';

@Module({
  controllers: [MilkmenController],
  providers: [MilkmenService, MilkmenRepository],
  exports: [MilkmenService, MilkmenRepository],
})
export class MilkmenModule {}
