import type { Day } from '../calendar/dates.js';
import type { MilkTotals } from '../collections/totals.js';

/** UPI and card are digital. Credit is only ever credit, however it is paid off later. */
export interface SalesSplit {
  cash: number;
  digital: number;
  credit: number;
  total: number;
}

export interface SalesReport extends SalesSplit {
  days: (SalesSplit & { date: Day })[];
}

export interface CollectionReport extends MilkTotals {
  days: (MilkTotals & { date: Day })[];
  milkmen: (MilkTotals & { milkmanId: string })[];
}
