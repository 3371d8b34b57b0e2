import {
  datedQuerySchema,
  processingSchema,
  type DatedQuery,
  type ProcessingBatch,
} from '@dohani/domain';
import { Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidQuery, ValidRecord } from '../http/validation.js';
import { ProcessingService } from './processing.service.js';

@Controller('processing')
export class ProcessingController {
  constructor(private readonly processing: ProcessingService) {}

  @Get()
  @Permit('sell')
  list(@Caller() { businessId }: Member, @ValidQuery(datedQuerySchema) query: DatedQuery) {
    return this.processing.list(businessId, query);
  }

  @Get(':id')
  @Permit('sell')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.processing.read(businessId, id);
  }

  @Post()
  @Permit('sell')
  add(@Caller() { businessId }: Member, @ValidBody(processingSchema) batch: ProcessingBatch) {
    return this.processing.save(businessId, batch);
  }

  @Put(':id')
  @Permit('sell')
  save(@Caller() { businessId }: Member, @ValidRecord(processingSchema) batch: ProcessingBatch) {
    return this.processing.save(businessId, batch);
  }

  @Delete(':id')
  @Permit('sell')
  remove(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.processing.remove(businessId, id);
  }
}
