import { routeSchema, type Route } from '@dohani/domain';
import { Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidRecord } from '../http/validation.js';
import { RoutesService } from './routes.service.js';

@Controller('routes')
export class RoutesController {
  constructor(private readonly routes: RoutesService) {}

  @Get()
  @Permit('sell')
  async list(@Caller() { businessId }: Member) {
    return wholeList(await this.routes.list(businessId));
  }

  @Get(':id')
  @Permit('sell')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.routes.read(businessId, id);
  }

  @Post()
  @Permit('sell')
  add(@Caller() { businessId }: Member, @ValidBody(routeSchema) route: Route) {
    return this.routes.save(businessId, route);
  }

  @Put(':id')
  @Permit('sell')
  save(@Caller() { businessId }: Member, @ValidRecord(routeSchema) route: Route) {
    return this.routes.save(businessId, route);
  }

  @Delete(':id')
  @Permit('sell')
  remove(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.routes.remove(businessId, id);
  }
}
