import {
  billIdsSchema,
  billQuerySchema,
  billRunSchema,
  billScopeSchema,
  billTermsSchema,
  seenBillSchema,
  seenBillsSchema,
  type BillQuery,
  type BillRun,
  type BillScope,
  type BillTerms,
  type SeenBill,
} from '@dohani/domain';
import { Controller, Delete, Get, HttpCode, Post, Put } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidQuery, ValidRecord } from '../http/validation.js';
import { BillsService } from './bills.service.js';

@Controller('bills')
export class BillsController {
  constructor(private readonly bills: BillsService) {}

  @Get()
  @Permit('bill')
  list(@Caller() { businessId }: Member, @ValidQuery(billQuerySchema) query: BillQuery) {
    return this.bills.list(businessId, query);
  }

  @Get('check')
  @Permit('bill')
  check(@Caller() { businessId }: Member, @ValidQuery(billScopeSchema) scope: BillScope) {
    return this.bills.check(businessId, scope);
  }

  @Post()
  @Permit('bill')
  async generate(@Caller() { businessId }: Member, @ValidBody(billRunSchema) run: BillRun) {
    return wholeList(await this.bills.generate(businessId, run));
  }

  @Get(':id')
  @Permit('bill')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.bills.read(businessId, id);
  }

  /** A read, sent as POST because hundreds of ids do not fit in an address. */
  @Post('details')
  @Permit('bill')
  @HttpCode(200)
  async details(
    @Caller() { businessId }: Member,
    @ValidBody(billIdsSchema) { ids }: { ids: string[] },
  ) {
    return wholeList(await this.bills.details(businessId, ids));
  }

  @Put(':id')
  @Permit('bill')
  changeTerms(
    @Caller() { businessId }: Member,
    @PathId() id: string,
    @ValidBody(billTermsSchema) terms: BillTerms,
  ) {
    return this.bills.changeTerms(businessId, id, terms);
  }

  @Post('finalize')
  @Permit('bill')
  @HttpCode(200)
  async finalizeAll(
    @Caller() { businessId }: Member,
    @ValidBody(seenBillsSchema) { bills }: { bills: SeenBill[] },
  ) {
    return wholeList(await this.bills.finalize(businessId, bills));
  }

  @Post(':id/finalize')
  @Permit('bill')
  @HttpCode(200)
  async finalize(@Caller() { businessId }: Member, @ValidRecord(seenBillSchema) seen: SeenBill) {
    const [bill] = await this.bills.finalize(businessId, [seen]);
    return bill;
  }

  @Post(':id/cancel')
  @Permit('bill')
  @HttpCode(200)
  cancel(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.bills.cancel(businessId, id);
  }

  @Delete(':id')
  @Permit('bill')
  remove(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.bills.remove(businessId, id);
  }
}
