import { anyPeriodSchema, type Period } from '@dohani/domain';
import { Controller, Get } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidQuery } from '../http/validation.js';
import { LedgersService } from './ledgers.service.js';

@Controller()
export class LedgersController {
  constructor(private readonly ledgers: LedgersService) {}

  @Get('balances')
  @Permit('readLedgers')
  async balances(@Caller() { businessId }: Member) {
    return wholeList(await this.ledgers.balances(businessId));
  }

  @Get('milkmen/:id/ledger')
  @Permit('readLedgers')
  ledger(
    @Caller() { businessId }: Member,
    @PathId() id: string,
    @ValidQuery(anyPeriodSchema) period: Period,
  ) {
    return this.ledgers.ledger(businessId, id, period);
  }
}
