import { ALL_TIME } from '@dohani/domain';
import { Controller, Get, HttpCode, Post } from '@nestjs/common';
import { Caller, Permit, type Member } from '../http/access.js';
import { ReRatingService } from './re-rating.service.js';

@Controller('re-rating')
export class ReRatingController {
  constructor(private readonly reRating: ReRatingService) {}

  @Get()
  @Permit('editCharts')
  preview(@Caller() { businessId }: Member) {
    return this.reRating.preview(businessId);
  }

  @Get('count')
  @Permit('editCharts')
  async count(@Caller() { businessId }: Member) {
    return { entries: await this.reRating.count(businessId, ALL_TIME) };
  }

  @Post()
  @Permit('editCharts')
  @HttpCode(200)
  async apply(@Caller() member: Member) {
    return { entries: await this.reRating.apply(member) };
  }
}
