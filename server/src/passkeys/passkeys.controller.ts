import { Controller, Delete, Get, Post } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type User } from '../http/access.js';
import { PathId } from '../http/validation.js';
import { PasskeysService } from './passkeys.service.js';

@Controller('passkeys')
export class PasskeysController {
  constructor(private readonly passkeys: PasskeysService) {}

  @Get()
  @Permit('signedIn')
  async list(@Caller() { userId }: User) {
    return wholeList(await this.passkeys.list(userId));
  }

  @Post('ticket')
  @Permit('signedIn')
  ticket(@Caller() { userId }: User) {
    return this.passkeys.issueTicket(userId);
  }

  @Delete(':id')
  @Permit('signedIn')
  remove(@Caller() { userId }: User, @PathId() id: string) {
    return this.passkeys.remove(userId, id);
  }
}
