import type { DatedQuery, Expense, Page } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { found } from '../http/refusal.js';
import { ExpensesRepository } from './expenses.repository.js';

@Injectable()
export class ExpensesService {
  constructor(
    private readonly database: Database,
    private readonly expenses: ExpensesRepository,
  ) {}

  list(businessId: string, query: DatedQuery): Promise<Page<Expense>> {
    return this.expenses.list(this.database, businessId, query);
  }

  async read(businessId: string, id: string): Promise<Expense> {
    return found(await this.expenses.find(this.database, businessId, id));
  }

  async save(businessId: string, expense: Expense): Promise<Expense> {
    await this.database.write(businessId, (tx) => this.expenses.save(tx, businessId, expense));
    return expense;
  }

  async remove(businessId: string, id: string): Promise<void> {
    await this.read(businessId, id);
    await this.database.write(businessId, (tx) => this.expenses.remove(tx, businessId, id));
  }
}
