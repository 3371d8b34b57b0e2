import { pullQuerySchema, pushSchema, type PullQuery } from '@dohani/domain';
import { Controller, Get, HttpCode, Post } from '@nestjs/common';
import { Caller, Permit, type Member } from '../http/access.js';
import { ValidBody, ValidQuery } from '../http/validation.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';

/** Open to every role. What each may send and receive is decided record by record. */
@Controller('sync')
export class SyncController {
  constructor(
    private readonly pulls: PullService,
    private readonly pushes: PushService,
  ) {}

  @Get()
  @Permit('member')
  pull(@Caller() member: Member, @ValidQuery(pullQuerySchema) query: PullQuery) {
    return this.pulls.pull(member, query);
  }

  @Post()
  @Permit('member')
  @HttpCode(200)
  push(@Caller() member: Member, @ValidBody(pushSchema) { writes }: { writes: unknown[] }) {
    return this.pushes.push(member, writes);
  }
}
