import { Module } from '@nestjs/common';
import { BusinessModule } from '../business/business.module.js';
import { DuesController } from './dues.controller.js';
import { DuesRepository } from './dues.repository.js';
import { DuesService } from './dues.service.js';

@Module({
  imports: [BusinessModule],
  controllers: [DuesController],
  providers: [DuesService, DuesRepository],
})
export class DuesModule {}
