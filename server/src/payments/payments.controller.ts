import {
  bulkPaymentSchema,
  paymentQuerySchema,
  paymentSchema,
  voidSchema,
  type BulkPayment,
  type PaymentQuery,
  type PaymentWrite,
} from '@dohani/domain';
import { Controller, Delete, Get, HttpCode, Post, Put } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { Refusal } from '../http/refusal.js';
import { PathId, ValidBody, ValidQuery, ValidRecord } from '../http/validation.js';
import { PaymentsService } from './payments.service.js';

@Controller('payments')
export class PaymentsController {
  constructor(private readonly payments: PaymentsService) {}

  @Get()
  @Permit('pay')
  list(@Caller() { businessId }: Member, @ValidQuery(paymentQuerySchema) query: PaymentQuery) {
    return this.payments.list(businessId, query);
  }

  @Get(':id')
  @Permit('pay')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.payments.read(businessId, id);
  }

  @Post()
  @Permit('pay')
  add(@Caller() { businessId }: Member, @ValidBody(paymentSchema) payment: PaymentWrite) {
    return this.payments.pay(businessId, payment);
  }

  @Put(':id')
  @Permit('pay')
  save(@Caller() { businessId }: Member, @ValidRecord(paymentSchema) payment: PaymentWrite) {
    return this.payments.pay(businessId, payment);
  }

  @Post('bulk')
  @Permit('pay')
  async payAll(@Caller() { businessId }: Member, @ValidBody(bulkPaymentSchema) batch: BulkPayment) {
    return wholeList(await this.payments.payAll(businessId, batch));
  }

  @Post(':id/void')
  @Permit('pay')
  @HttpCode(200)
  void(
    @Caller() { businessId }: Member,
    @PathId() id: string,
    @ValidBody(voidSchema) { reason }: { reason: string },
  ) {
    return this.payments.void(businessId, id, reason);
  }

  @Delete(':id')
  @Permit('pay')
  async remove(@Caller() { businessId }: Member, @PathId() id: string) {
    await this.payments.read(businessId, id);
    throw new Refusal(409, 'payment_stays');
  }
}
