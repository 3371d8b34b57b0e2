import { partySchema, type PartyKind, type PartyWrite } from '@dohani/domain';
import { Controller, Delete, Get, Injectable, Post, Put } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidRecord } from '../http/validation.js';
import { PartiesService } from './parties.service.js';

/** Customers and suppliers have the same routes. */
@Injectable()
abstract class PartiesController {
  protected abstract readonly kind: PartyKind;

  constructor(private readonly parties: PartiesService) {}

  @Get()
  @Permit('readParties')
  async list(@Caller() { businessId }: Member) {
    return wholeList(await this.parties.list(businessId, this.kind));
  }

  @Get(':id')
  @Permit('readParties')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.parties.read(businessId, this.kind, id);
  }

  @Post()
  @Permit('sell')
  add(@Caller() { businessId }: Member, @ValidBody(partySchema) party: PartyWrite) {
    return this.parties.save(businessId, this.kind, party);
  }

  @Put(':id')
  @Permit('sell')
  save(@Caller() { businessId }: Member, @ValidRecord(partySchema) party: PartyWrite) {
    return this.parties.save(businessId, this.kind, party);
  }

  @Delete(':id')
  @Permit('sell')
  remove(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.parties.remove(businessId, this.kind, id);
  }
}

@Controller('customers')
export class CustomersController extends PartiesController {
  protected readonly kind = 'customer';
}

@Controller('suppliers')
export class SuppliersController extends PartiesController {
  protected readonly kind = 'supplier';
}
