import {
  collectionQuerySchema,
  collectionSchema,
  type CollectionQuery,
  type CollectionWrite,
} from '@dohani/domain';
import { Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidQuery, ValidRecord } from '../http/validation.js';
import { CollectionsService } from './collections.service.js';

@Controller('collections')
export class CollectionsController {
  constructor(private readonly collections: CollectionsService) {}

  @Get()
  @Permit('collect')
  list(@Caller() member: Member, @ValidQuery(collectionQuerySchema) query: CollectionQuery) {
    return this.collections.list(member, query);
  }

  @Get(':id')
  @Permit('collect')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.collections.read(businessId, id);
  }

  @Get(':id/history')
  @Permit('collect')
  async history(@Caller() { businessId }: Member, @PathId() id: string) {
    return wholeList(await this.collections.historyOf(businessId, id));
  }

  @Post()
  @Permit('collect')
  add(@Caller() member: Member, @ValidBody(collectionSchema) entry: CollectionWrite) {
    return this.collections.save(member, entry);
  }

  @Put(':id')
  @Permit('collect')
  save(@Caller() member: Member, @ValidRecord(collectionSchema) entry: CollectionWrite) {
    return this.collections.save(member, entry);
  }

  @Delete(':id')
  @Permit('collect')
  remove(@Caller() member: Member, @PathId() id: string) {
    return this.collections.remove(member, id);
  }
}
