import { Module } from '@nestjs/common';
import { CustomersController, SuppliersController } from './parties.controller.js';
import { PartiesRepository } from './parties.repository.js';
import { PartiesService } from './parties.service.js';
import { RoutesController } from './routes.controller.js';
import { RoutesRepository } from './routes.repository.js';
import { RoutesService } from './routes.service.js';

@Module({
  controllers: [CustomersController, SuppliersController, RoutesController],
  providers: [PartiesService, PartiesRepository, RoutesService, RoutesRepository],
  exports: [PartiesService, PartiesRepository],
})
export class PartiesModule {}
