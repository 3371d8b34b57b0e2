import { addDays, sum, type Ledger, type MilkmanBalance, type Period } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { found } from '../http/refusal.js';
import { LedgersRepository } from './ledgers.repository.js';

@Injectable()
export class LedgersService {
  constructor(
    private readonly database: Database,
    private readonly ledgers: LedgersRepository,
  ) {}

  async balances(businessId: string): Promise<MilkmanBalance[]> {
    return [...(await this.ledgers.balances(this.database, businessId, {})).values()];
  }

  ledger(businessId: string, milkmanId: string, period: Period): Promise<Ledger> {
    return this.database.snapshot(async (sql) => {
      const balanceOn = async (day?: string) =>
        found(
          (await this.ledgers.balances(sql, businessId, { milkmanIds: [milkmanId], day })).get(
            milkmanId,
          ),
        );
      const opening = (await balanceOn(addDays(period.from, -1))).balance;

      let balance = opening;
      const lines = (await this.ledgers.movements(sql, businessId, milkmanId, period)).map(
        (line) => {
          balance = sum([balance, line.kind === 'bill' ? line.amount : -line.amount]);
          return { ...line, balance };
        },
      );
      return { ...(await balanceOn()), opening, closing: balance, lines };
    });
  }
}
