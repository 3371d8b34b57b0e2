import {
  formatRupees,
  type BulkPayment,
  type Page,
  type Payment,
  type PaymentQuery,
  type PaymentWrite,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/sql.js';
import { found, Refusal } from '../http/refusal.js';
import { LedgersRepository } from '../ledgers/ledgers.repository.js';
import { MilkmenRepository } from '../milkmen/milkmen.repository.js';
import { PartiesService } from '../parties/parties.service.js';
import { PaymentsRepository } from './payments.repository.js';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly database: Database,
    private readonly payments: PaymentsRepository,
    private readonly ledgers: LedgersRepository,
    private readonly milkmen: MilkmenRepository,
    private readonly parties: PartiesService,
  ) {}

  list(businessId: string, query: PaymentQuery): Promise<Page<Payment>> {
    return this.payments.list(this.database, businessId, query);
  }

  async read(businessId: string, id: string): Promise<Payment> {
    return found((await this.payments.find(this.database, businessId, [id]))[0]);
  }

  async pay(businessId: string, write: PaymentWrite): Promise<Payment> {
    const { partyType, partyId } = write;
    const [payment] = await this.recordOnce(
      businessId,
      [{ ...write, batchId: null, voidReason: null }],
      async (tx) => {
        if (partyType === 'milkman') await this.requireMilkman(tx, businessId, partyId);
        else await this.parties.use(tx, businessId, partyType, partyId, 'partyId');
      },
    );
    return found(payment);
  }

  payAll(businessId: string, { payments: shares, ...batch }: BulkPayment): Promise<Payment[]> {
    const payments = shares.map(({ id, partyId, amount }): Payment => ({
      ...batch,
      id,
      partyType: 'milkman',
      partyId,
      amount,
      note: null,
      voidReason: null,
    }));

    // If someone else has paid meanwhile, the balances are no longer those that this user saw.
    return this.recordOnce(businessId, payments, async (tx) => {
      const balances = await this.ledgers.balances(tx, businessId, {
        milkmanIds: shares.map((share) => share.partyId),
      });
      const changed = shares.find(
        (share) => share.balance !== balances.get(share.partyId)?.balance,
      );
      if (!changed) return;
      const { name } = await this.requireMilkman(tx, businessId, changed.partyId);
      throw new Refusal(409, 'balance_changed', {
        details: { name, balance: formatRupees(found(balances.get(changed.partyId)).balance) },
      });
    });
  }

  async void(businessId: string, id: string, reason: string): Promise<Payment> {
    await this.database.write(businessId, (tx) => this.payments.void(tx, businessId, id, reason));
    return this.read(businessId, id);
  }

  /** A resend is answered with what is stored, before any check could refuse it. */
  private recordOnce(
    businessId: string,
    payments: Payment[],
    check: (tx: Transaction) => Promise<void>,
  ): Promise<Payment[]> {
    return this.database.write(businessId, async (tx) => {
      const stored = await this.payments.find(
        tx,
        businessId,
        payments.map((payment) => payment.id),
      );
      if (stored.length > 0) {
        if (essenceOf(stored) !== essenceOf(payments)) throw new Refusal(409, 'payment_differs');
        return stored;
      }
      await check(tx);
      await this.payments.add(tx, businessId, payments);
      return payments;
    });
  }

  private async requireMilkman(tx: Transaction, businessId: string, id: string) {
    const [milkman] = await this.milkmen.find(tx, businessId, [id]);
    if (!milkman || milkman.deletedAt)
      throw new Refusal(422, 'unknown_milkman', { field: 'partyId' });
    return milkman;
  }
}

function essenceOf(payments: Payment[]): string {
  return payments
    .map(({ id, partyId, amount, mode, date }) => [id, partyId, amount, mode, date].join())
    .sort()
    .join();
}
