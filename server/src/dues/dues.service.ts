import { randomUUID } from 'node:crypto';
import {
  formatRupees,
  PLAN_LIMITS,
  type RemindedDue,
  type ReminderRequest,
  type SmsLog,
} from '@dohani/domain';
import { Inject, Injectable } from '@nestjs/common';
import { BusinessRepository } from '../business/business.repository.js';
import { Clock } from '../clock.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/sql.js';
import { found, Refusal } from '../http/refusal.js';
import { SmsSender, type Sms } from '../sms/sms-sender.js';
import { DuesRepository } from './dues.repository.js';
import { reminderText } from './reminder-text.js';

/** The same reminder within this time is a double tap, or a retry after a lost answer. */
const REPEAT_MINUTES = 10;

@Injectable()
export class DuesService {
  constructor(
    private readonly database: Database,
    private readonly dues: DuesRepository,
    private readonly businesses: BusinessRepository,
    private readonly clock: Clock,
    @Inject(SmsSender) private readonly sender: SmsSender | null,
  ) {}

  async list(businessId: string): Promise<RemindedDue[]> {
    const dues = await this.dues.dues(this.database, businessId);
    const reminders = new Map(
      (await this.dues.lastReminders(this.database, businessId)).map((log) => [log.partyId, log]),
    );
    return dues
      .filter(({ due }) => due !== 0)
      .map((due) => ({ ...due, lastReminder: reminders.get(due.partyId) ?? null }));
  }

  async remind(businessId: string, request: ReminderRequest): Promise<SmsLog> {
    const { log, sms } = await this.database.write(businessId, (tx) =>
      this.queue(tx, businessId, request),
    );
    if (!sms) return log;

    // The gateway is called outside the transaction, so that a slow one holds up nobody's milk.
    const ended = { ...log, ...(await this.send(sms)) };
    await this.database.write(businessId, (tx) => this.dues.saveReminder(tx, businessId, ended));
    return ended;
  }

  private async queue(
    tx: Transaction,
    businessId: string,
    { partyId, dueAmount, language }: ReminderRequest,
  ): Promise<{ log: SmsLog; sms?: Sms }> {
    const business = await this.businesses.get(tx, businessId);
    if (!PLAN_LIMITS[business.plan].sms) throw new Refusal(403, 'upgrade_needed');
    const party = found((await this.dues.dues(tx, businessId, partyId))[0]);
    if (party.due !== dueAmount)
      throw new Refusal(409, 'due_changed', { details: { due: formatRupees(party.due) } });
    if (!party.phone) throw new Refusal(422, 'no_phone', { details: { name: party.name } });

    const [last] = await this.dues.lastReminders(tx, businessId, partyId);
    const isRecent = last && last.sentAt > this.clock.minutesFromNow(-REPEAT_MINUTES).toISOString();
    if (isRecent && last.dueAmount === dueAmount && last.status !== 'failed') return { log: last };

    const log: SmsLog = {
      id: randomUUID(),
      partyId,
      dueAmount,
      status: 'queued',
      failure: null,
      sentAt: this.clock.now().toISOString(),
    };
    await this.dues.saveReminder(tx, businessId, log);
    return { log, sms: { phone: party.phone, text: reminderText(party, business, language) } };
  }

  private async send(sms: Sms): Promise<Partial<SmsLog>> {
    if (!this.sender) return { status: 'failed', failure: 'sms_not_set_up' };
    try {
      await this.sender.send(sms);
      return { status: 'sent' };
    } catch (error) {
      // After a timeout nobody knows whether it went.
      const timedOut = error instanceof Error && error.name === 'TimeoutError';
      return timedOut ? { status: 'queued' } : { status: 'failed', failure: 'sms_refused' };
    }
  }
}
