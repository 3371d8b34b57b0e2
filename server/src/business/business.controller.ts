import {
  clrConstantsSchema,
  logoSchema,
  newBusinessSchema,
  planChangeSchema,
  profileSchema,
  type ClrConstants,
  type Logo,
  type NewBusiness,
  type Plan,
  type Profile,
} from '@dohani/domain';
import { Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { Caller, Permit, type Member, type User } from '../http/access.js';
import { ValidBody } from '../http/validation.js';
import { BusinessService } from './business.service.js';

@Controller()
export class BusinessController {
  constructor(private readonly business: BusinessService) {}

  @Get('me')
  @Permit('signedIn')
  account(@Caller() user: User) {
    return this.business.accountOf(user);
  }

  @Post('business')
  @Permit('signedIn')
  create(@Caller() user: User, @ValidBody(newBusinessSchema) business: NewBusiness) {
    return this.business.create(user, business);
  }

  @Get('business')
  @Permit('member')
  read(@Caller() member: Member) {
    return this.business.read(member);
  }

  @Put('business')
  @Permit('manageBusiness')
  saveProfile(@Caller() member: Member, @ValidBody(profileSchema) profile: Profile) {
    return this.business.saveProfile(member, profile);
  }

  @Put('business/plan')
  @Permit('manageBusiness')
  changePlan(@Caller() member: Member, @ValidBody(planChangeSchema) { plan }: { plan: Plan }) {
    return this.business.changePlan(member, plan);
  }

  @Put('business/clr')
  @Permit('editCharts')
  saveClrConstants(
    @Caller() member: Member,
    @ValidBody(clrConstantsSchema) constants: ClrConstants,
  ) {
    return this.business.saveClrConstants(member, constants);
  }

  @Get('business/logo')
  @Permit('member')
  logo(@Caller() { businessId }: Member) {
    return this.business.logo(businessId);
  }

  @Put('business/logo')
  @Permit('manageBusiness')
  saveLogo(@Caller() member: Member, @ValidBody(logoSchema) { dataUri }: Logo) {
    return this.business.saveLogo(member, dataUri);
  }

  @Delete('business/logo')
  @Permit('manageBusiness')
  removeLogo(@Caller() member: Member) {
    return this.business.saveLogo(member, null);
  }
}
