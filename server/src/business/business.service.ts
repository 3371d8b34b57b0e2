import { randomUUID } from 'node:crypto';
import {
  can,
  DEFAULT_CLR_CONSTANTS,
  PLAN_LIMITS,
  type Account,
  type Business,
  type ClrConstants,
  type Logo,
  type NewBusiness,
  type Plan,
  type Profile,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { UsersRepository } from '../auth/users.repository.js';
import { Database } from '../database/database.js';
import type { Transaction } from '../database/sql.js';
import type { Member, User } from '../http/access.js';
import { found, Refusal } from '../http/refusal.js';
import { BusinessRepository } from './business.repository.js';

@Injectable()
export class BusinessService {
  constructor(
    private readonly database: Database,
    private readonly businesses: BusinessRepository,
    private readonly users: UsersRepository,
  ) {}

  async accountOf({ businessId, ...user }: User): Promise<Account> {
    const { role } = user;
    return { ...user, business: businessId && role ? await this.read({ businessId, role }) : null };
  }

  async read({ businessId, role }: Pick<Member, 'businessId' | 'role'>): Promise<Business> {
    const business = await this.businesses.get(this.database, businessId);
    return can(role, 'readBusinessBank')
      ? business
      : { ...business, upiId: null, bankAccount: null, ifsc: null };
  }

  async create(user: User, business: NewBusiness): Promise<Business> {
    const businessId = randomUUID();
    await this.database.transaction(async (sql) => {
      await this.businesses.create(sql, businessId, { ...business, ...DEFAULT_CLR_CONSTANTS });
      const joined = await this.users.join(sql, businessId, { ...user, role: 'owner' });
      if (!joined) throw new Refusal(409, 'already_in_business');
    });
    return this.read({ businessId, role: 'owner' });
  }

  saveProfile(member: Member, profile: Profile): Promise<Business> {
    return this.change(member, (tx) => this.businesses.saveProfile(tx, member.businessId, profile));
  }

  saveClrConstants(member: Member, constants: ClrConstants): Promise<Business> {
    return this.change(member, (tx) =>
      this.businesses.saveClrConstants(tx, member.businessId, constants),
    );
  }

  changePlan(member: Member, plan: Plan): Promise<Business> {
    return this.change(member, async (tx) => {
      const seats = await this.businesses.seatsTaken(tx, member.businessId);
      if (seats > PLAN_LIMITS[plan].users) throw new Refusal(409, 'too_many_users');
      await this.businesses.savePlan(tx, member.businessId, plan);
    });
  }

  async logo(businessId: string): Promise<Logo> {
    return found(await this.businesses.logo(this.database, businessId));
  }

  saveLogo(member: Member, dataUri: string | null): Promise<Business> {
    return this.change(member, (tx) => this.businesses.saveLogo(tx, member.businessId, dataUri));
  }

  private async change(
    member: Member,
    work: (tx: Transaction) => Promise<void>,
  ): Promise<Business> {
    await this.database.write(member.businessId, work);
    return this.read(member);
  }
}
