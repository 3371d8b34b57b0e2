import type { Business, ClrConstants, Logo, NewBusiness, Plan, Profile } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import type { Sql, Transaction } from '../database/sql.js';
import { found } from '../http/refusal.js';

@Injectable()
export class BusinessRepository {
  async get(sql: Sql, businessId: string): Promise<Business> {
    const business = await sql.row<Business>(
      `SELECT id, name, phone, state, plan, upi_id AS upiId, bank_account AS bankAccount, ifsc,
         clr_fat_factor AS clrFatFactor, clr_constant AS clrConstant,
         CONCAT(?, logo_stamp) AS logoUrl
       FROM businesses WHERE id = ?`,
      ['/business/logo?version=', businessId],
    );
    return found(business);
  }

  async create(sql: Sql, businessId: string, business: NewBusiness & ClrConstants): Promise<void> {
    const { name, phone, state, clrFatFactor, clrConstant } = business;
    await sql.run(
      'INSERT INTO businesses (id, name, phone, state, clr_fat_factor, clr_constant) VALUES (?)',
      [[businessId, name, phone, state, clrFatFactor, clrConstant]],
    );
  }

  async saveProfile(sql: Sql, businessId: string, profile: Profile): Promise<void> {
    const { name, phone, state, upiId, bankAccount, ifsc } = profile;
    await sql.run(
      `UPDATE businesses SET name = ?, phone = ?, state = ?, upi_id = ?, bank_account = ?, ifsc = ?
       WHERE id = ?`,
      [name, phone, state, upiId, bankAccount, ifsc, businessId],
    );
  }

  async saveClrConstants(sql: Sql, businessId: string, constants: ClrConstants): Promise<void> {
    await sql.run('UPDATE businesses SET clr_fat_factor = ?, clr_constant = ? WHERE id = ?', [
      constants.clrFatFactor,
      constants.clrConstant,
      businessId,
    ]);
  }

  async savePlan(sql: Sql, businessId: string, plan: Plan): Promise<void> {
    await sql.run('UPDATE businesses SET plan = ? WHERE id = ?', [plan, businessId]);
  }

  /** Invitations count, so that accepting one can never break the plan's limit. */
  async seatsTaken(sql: Sql, businessId: string): Promise<number> {
    const seats = await sql.rows(
      `SELECT id FROM users WHERE business_id = ?
       UNION ALL SELECT id FROM invitations WHERE business_id = ?`,
      [businessId, businessId],
    );
    return seats.length;
  }

  logo(sql: Sql, businessId: string): Promise<Logo | null> {
    return sql.row(
      'SELECT logo_data_uri AS dataUri FROM businesses WHERE id = ? AND logo_stamp IS NOT NULL',
      [businessId],
    );
  }

  async saveLogo(tx: Transaction, businessId: string, dataUri: string | null): Promise<void> {
    await tx.run('UPDATE businesses SET logo_data_uri = ?, logo_stamp = ? WHERE id = ?', [
      dataUri,
      dataUri ? tx.takeStamp() : null,
      businessId,
    ]);
  }
}
