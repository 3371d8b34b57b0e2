import { datedQuerySchema, tradeSchema, type DatedQuery, type TradeWrite } from '@dohani/domain';
import { Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidQuery, ValidRecord } from '../http/validation.js';
import { PurchasesService } from './purchases.service.js';

@Controller('purchases')
export class PurchasesController {
  constructor(private readonly purchases: PurchasesService) {}

  @Get()
  @Permit('sell')
  list(@Caller() { businessId }: Member, @ValidQuery(datedQuerySchema) query: DatedQuery) {
    return this.purchases.list(businessId, query);
  }

  @Get(':id')
  @Permit('sell')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.purchases.read(businessId, id);
  }

  @Post()
  @Permit('sell')
  add(@Caller() { businessId }: Member, @ValidBody(tradeSchema) purchase: TradeWrite) {
    return this.purchases.save(businessId, purchase);
  }

  @Put(':id')
  @Permit('sell')
  save(@Caller() { businessId }: Member, @ValidRecord(tradeSchema) purchase: TradeWrite) {
    return this.purchases.save(businessId, purchase);
  }

  @Delete(':id')
  @Permit('sell')
  remove(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.purchases.remove(businessId, id);
  }
}
