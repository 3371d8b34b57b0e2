import {
  inviteSchema,
  teammateChangeSchema,
  type Invite,
  type TeammateChange,
} from '@dohani/domain';
import { Controller, Delete, Get, HttpCode, Post, Put } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member, type User } from '../http/access.js';
import { PathId, ValidBody } from '../http/validation.js';
import { TeamService } from './team.service.js';

@Controller()
export class TeamController {
  constructor(private readonly team: TeamService) {}

  @Get('team')
  @Permit('manageBusiness')
  async list(@Caller() { businessId }: Member) {
    return wholeList(await this.team.list(businessId));
  }

  @Post('team')
  @Permit('manageBusiness')
  invite(@Caller() { businessId }: Member, @ValidBody(inviteSchema) invite: Invite) {
    return this.team.invite(businessId, invite);
  }

  @Put('team/:id')
  @Permit('manageBusiness')
  change(
    @Caller() { businessId }: Member,
    @PathId() id: string,
    @ValidBody(teammateChangeSchema) change: TeammateChange,
  ) {
    return this.team.change(businessId, id, change);
  }

  @Delete('team/:id')
  @Permit('manageBusiness')
  remove(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.team.remove(businessId, id);
  }

  @Get('invitations')
  @Permit('signedIn')
  async invitations(@Caller() user: User) {
    return wholeList(await this.team.invitationsFor(user));
  }

  @Post('invitations/:id/accept')
  @Permit('signedIn')
  @HttpCode(200)
  accept(@Caller() user: User, @PathId() id: string) {
    return this.team.accept(user, id);
  }
}
