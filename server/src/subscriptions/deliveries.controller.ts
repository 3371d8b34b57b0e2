import {
  deliveredSchema,
  deliveryQuerySchema,
  type Delivered,
  type DeliveryQuery,
} from '@dohani/domain';
import { Controller, Get, Post } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { ValidBody, ValidQuery } from '../http/validation.js';
import { DeliveriesService } from './deliveries.service.js';

@Controller('deliveries')
export class DeliveriesController {
  constructor(private readonly deliveries: DeliveriesService) {}

  @Get()
  @Permit('sell')
  async list(
    @Caller() { businessId }: Member,
    @ValidQuery(deliveryQuerySchema) query: DeliveryQuery,
  ) {
    return wholeList(await this.deliveries.list(businessId, query));
  }

  @Post()
  @Permit('sell')
  async record(@Caller() member: Member, @ValidBody(deliveredSchema) delivered: Delivered) {
    return wholeList(await this.deliveries.record(member, delivered));
  }
}
