import { Module } from '@nestjs/common';
import { LedgersController } from './ledgers.controller.js';
import { LedgersRepository } from './ledgers.repository.js';
import { LedgersService } from './ledgers.service.js';

@Module({
  controllers: [LedgersController],
  providers: [LedgersService, LedgersRepository],
  exports: [LedgersRepository],
})
export class LedgersModule {}
