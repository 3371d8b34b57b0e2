import {
  sum,
  totalsFromSums,
  type CategoryTotal,
  type CollectionReport,
  type MilkSums,
  type Period,
  type SalesReport,
  type SalesSplit,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { ReportsRepository } from './reports.repository.js';

@Injectable()
export class ReportsService {
  constructor(
    private readonly database: Database,
    private readonly reports: ReportsRepository,
  ) {}

  async sales(businessId: string, period: Period): Promise<SalesReport> {
    const days = await this.reports.salesByDay(this.database, businessId, period);
    const all = (part: keyof SalesSplit) => sum(days.map((day) => day[part]));
    return {
      cash: all('cash'),
      digital: all('digital'),
      credit: all('credit'),
      total: all('total'),
      days,
    };
  }

  collections(businessId: string, period: Period): Promise<CollectionReport> {
    return this.database.snapshot(async (sql) => {
      const days = await this.reports.milkByDay(sql, businessId, period);
      const milkmen = await this.reports.milkByMilkman(sql, businessId, period);
      const all = (part: keyof MilkSums) => sum(days.map((day) => day[part]));
      return {
        ...totalsFromSums({
          entries: all('entries'),
          litres: all('litres'),
          fatLitres: all('fatLitres'),
          snfLitres: all('snfLitres'),
          amount: all('amount'),
        }),
        days: days.map((day) => ({ date: day.date, ...totalsFromSums(day) })),
        milkmen: milkmen.map((milk) => ({ milkmanId: milk.milkmanId, ...totalsFromSums(milk) })),
      };
    });
  }

  expenses(businessId: string, period: Period): Promise<CategoryTotal[]> {
    return this.reports.expensesByCategory(this.database, businessId, period);
  }
}
