import { milkmanSchema, type MilkmanWrite } from '@dohani/domain';
import { Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { wholeList } from '../database/paging.js';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidRecord } from '../http/validation.js';
import { MilkmenService } from './milkmen.service.js';

@Controller('milkmen')
export class MilkmenController {
  constructor(private readonly milkmen: MilkmenService) {}

  @Get()
  @Permit('readMilkmen')
  async list(@Caller() member: Member) {
    return wholeList(await this.milkmen.list(member));
  }

  @Get(':id')
  @Permit('readMilkmen')
  read(@Caller() member: Member, @PathId() id: string) {
    return this.milkmen.read(member, id);
  }

  @Post()
  @Permit('addMilkmen')
  add(@Caller() member: Member, @ValidBody(milkmanSchema) milkman: MilkmanWrite) {
    return this.milkmen.save(member, milkman);
  }

  @Put(':id')
  @Permit('addMilkmen')
  save(@Caller() member: Member, @ValidRecord(milkmanSchema) milkman: MilkmanWrite) {
    return this.milkmen.save(member, milkman);
  }

  @Delete(':id')
  @Permit('editMilkmen')
  remove(@Caller() member: Member, @PathId() id: string) {
    return this.milkmen.remove(member, id);
  }
}
