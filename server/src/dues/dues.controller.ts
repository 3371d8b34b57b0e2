import { reminderSchema, type ReminderRequest } from '@dohani/domain';
import { Controller, Get, Post } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { ValidBody } from '../http/validation.js';
import { DuesService } from './dues.service.js';

@Controller()
export class DuesController {
  constructor(private readonly dues: DuesService) {}

  @Get('dues')
  @Permit('keepAccounts')
  async list(@Caller() { businessId }: Member) {
    return wholeList(await this.dues.list(businessId));
  }

  @Post('reminders/sms')
  @Permit('keepAccounts')
  remind(@Caller() { businessId }: Member, @ValidBody(reminderSchema) request: ReminderRequest) {
    return this.dues.remind(businessId, request);
  }
}
