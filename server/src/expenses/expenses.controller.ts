import { datedQuerySchema, expenseSchema, type DatedQuery, type Expense } from '@dohani/domain';
import { Controller, Delete, Get, Post, Put } from '@nestjs/common';
import { Caller, Permit, type Member } from '../http/access.js';
import { PathId, ValidBody, ValidQuery, ValidRecord } from '../http/validation.js';
import { ExpensesService } from './expenses.service.js';

@Controller('expenses')
export class ExpensesController {
  constructor(private readonly expenses: ExpensesService) {}

  @Get()
  @Permit('keepAccounts')
  list(@Caller() { businessId }: Member, @ValidQuery(datedQuerySchema) query: DatedQuery) {
    return this.expenses.list(businessId, query);
  }

  @Get(':id')
  @Permit('keepAccounts')
  read(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.expenses.read(businessId, id);
  }

  @Post()
  @Permit('keepAccounts')
  add(@Caller() { businessId }: Member, @ValidBody(expenseSchema) expense: Expense) {
    return this.expenses.save(businessId, expense);
  }

  @Put(':id')
  @Permit('keepAccounts')
  save(@Caller() { businessId }: Member, @ValidRecord(expenseSchema) expense: Expense) {
    return this.expenses.save(businessId, expense);
  }

  @Delete(':id')
  @Permit('keepAccounts')
  remove(@Caller() { businessId }: Member, @PathId() id: string) {
    return this.expenses.remove(businessId, id);
  }
}
