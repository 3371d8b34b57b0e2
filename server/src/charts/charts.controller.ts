import { chartSchema, type ChartWrite } from '@dohani/domain';
import { Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidRecord } from '../http/validation.js';
import { ChartsService } from './charts.service.js';

@Controller('charts')
export class ChartsController {
  constructor(private readonly charts: ChartsService) {}

  @Get()
  @Permit('readCharts')
  async list(@Caller() { businessId }: Member) {
    return wholeList(await this.charts.list(businessId));
  }

  @Get(':id')
  @Permit('readCharts')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.charts.read(businessId, id);
  }

  @Post()
  @Permit('editCharts')
  add(@Caller() { businessId }: Member, @ValidBody(chartSchema) chart: ChartWrite) {
    return this.charts.save(businessId, chart);
  }

  @Put(':id')
  @Permit('editCharts')
  save(@Caller() { businessId }: Member, @ValidRecord(chartSchema) chart: ChartWrite) {
    return this.charts.save(businessId, chart);
  }

  @Delete(':id')
  @Permit('editCharts')
  remove(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.charts.remove(businessId, id);
  }
}
