import { periodSchema, type Period } from '@dohani/domain';
import { Controller, Get } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { ValidQuery } from '../http/validation.js';
import { ReportsService } from './reports.service.js';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Get('sales')
  @Permit('readReports')
  sales(@Caller() { businessId }: Member, @ValidQuery(periodSchema) period: Period) {
    return this.reports.sales(businessId, period);
  }

  @Get('collections')
  @Permit('readReports')
  collections(@Caller() { businessId }: Member, @ValidQuery(periodSchema) period: Period) {
    return this.reports.collections(businessId, period);
  }

  @Get('expenses')
  @Permit('readReports')
  async expenses(@Caller() { businessId }: Member, @ValidQuery(periodSchema) period: Period) {
    return wholeList(await this.reports.expenses(businessId, period));
  }
}
