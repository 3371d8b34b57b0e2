import { datedQuerySchema, saleSchema, type DatedQuery, type SaleWrite } from '@dohani/domain';
import { Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidQuery, ValidRecord } from '../http/validation.js';
import { SalesService } from './sales.service.js';

@Controller('sales')
export class SalesController {
  constructor(private readonly sales: SalesService) {}

  @Get()
  @Permit('sell')
  list(@Caller() { businessId }: Member, @ValidQuery(datedQuerySchema) query: DatedQuery) {
    return this.sales.list(businessId, query);
  }

  @Get(':id')
  @Permit('sell')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.sales.read(businessId, id);
  }

  @Post()
  @Permit('sell')
  add(@Caller() member: Member, @ValidBody(saleSchema) sale: SaleWrite) {
    return this.sales.save(member, sale);
  }

  @Put(':id')
  @Permit('sell')
  save(@Caller() member: Member, @ValidRecord(saleSchema) sale: SaleWrite) {
    return this.sales.save(member, sale);
  }

  @Delete(':id')
  @Permit('sell')
  remove(@Caller() member: Member, @PathId() id: string) {
    return this.sales.remove(member, id);
  }
}
