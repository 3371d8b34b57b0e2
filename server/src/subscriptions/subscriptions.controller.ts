import { subscriptionSchema, type Subscription } from '@dohani/domain';
import { Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidRecord } from '../http/validation.js';
import { SubscriptionsService } from './subscriptions.service.js';

@Controller('subscriptions')
export class SubscriptionsController {
  constructor(private readonly subscriptions: SubscriptionsService) {}

  @Get()
  @Permit('sell')
  async list(@Caller() { businessId }: Member) {
    return wholeList(await this.subscriptions.list(businessId));
  }

  @Get(':id')
  @Permit('sell')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.subscriptions.read(businessId, id);
  }

  @Post()
  @Permit('sell')
  add(@Caller() { businessId }: Member, @ValidBody(subscriptionSchema) subscription: Subscription) {
    return this.subscriptions.save(businessId, subscription);
  }

  @Put(':id')
  @Permit('sell')
  save(
    @Caller() { businessId }: Member,
    @ValidRecord(subscriptionSchema) subscription: Subscription,
  ) {
    return this.subscriptions.save(businessId, subscription);
  }

  @Delete(':id')
  @Permit('sell')
  remove(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.subscriptions.remove(businessId, id);
  }
}
