import { randomUUID } from 'node:crypto';
import {
  PLAN_LIMITS,
  type Account,
  type Invitation,
  type Invite,
  type Teammate,
  type TeammateChange,
} from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import { UsersRepository } from '../auth/users.repository.js';
import { BusinessRepository } from '../business/business.repository.js';
import { BusinessService } from '../business/business.service.js';
import { Database } from '../database/database.js';
import type { User } from '../http/access.js';
import { found, Refusal } from '../http/refusal.js';
import { TeamRepository } from './team.repository.js';

@Injectable()
export class TeamService {
  constructor(
    private readonly database: Database,
    private readonly team: TeamRepository,
    private readonly users: UsersRepository,
    private readonly businesses: BusinessRepository,
    private readonly business: BusinessService,
  ) {}

  list(businessId: string): Promise<Teammate[]> {
    return this.team.list(this.database, businessId);
  }

  invite(businessId: string, invite: Invite): Promise<Teammate> {
    return this.database.write(businessId, async (tx) => {
      const team = await this.team.list(tx, businessId);
      const existing = team.find((teammate) => teammate.email === invite.email);
      if (existing?.status === 'active')
        throw new Refusal(409, 'already_in_team', { field: 'email' });

      const { plan } = await this.businesses.get(tx, businessId);
      if (!existing && team.length >= PLAN_LIMITS[plan].users) {
        throw new Refusal(403, plan === 'basic' ? 'upgrade_needed' : 'team_full');
      }
      const id = existing?.id ?? randomUUID();
      await this.team.saveInvitation(tx, businessId, id, invite);
      return { id, ...invite, status: 'invited', lastSyncAt: null };
    });
  }

  change(businessId: string, id: string, change: TeammateChange): Promise<Teammate> {
    return this.database.write(businessId, async (tx) => {
      const team = await this.team.list(tx, businessId);
      const changed = { ...found(team.find((teammate) => teammate.id === id)), ...change };
      requireAnOwner(team.map((teammate) => (teammate.id === id ? changed : teammate)));
      await this.team.change(tx, businessId, changed);
      return changed;
    });
  }

  remove(businessId: string, id: string): Promise<void> {
    return this.database.write(businessId, async (tx) => {
      const team = await this.team.list(tx, businessId);
      const leaving = found(team.find((teammate) => teammate.id === id));
      requireAnOwner(team.filter((teammate) => teammate !== leaving));
      if (leaving.status === 'invited') await this.team.removeInvitation(tx, businessId, id);
      else await this.team.removeUser(tx, businessId, id);
    });
  }

  async invitationsFor({ email }: User): Promise<Invitation[]> {
    const invitations = await this.team.invitationsFor(this.database, email);
    return invitations.map(({ id, businessName, role }) => ({ id, businessName, role }));
  }

  async accept(user: User, id: string): Promise<Account> {
    const hasId = (invitation: Invitation) => invitation.id === id;
    const { businessId } = found(
      (await this.team.invitationsFor(this.database, user.email)).find(hasId),
    );

    const member = await this.database.write(businessId, async (tx) => {
      // Read again under the lock: the owner may just have withdrawn or changed it.
      const { name, role } = found((await this.team.invitationsFor(tx, user.email)).find(hasId));
      const joining = { ...user, businessId, name, role };
      if (!(await this.users.join(tx, businessId, joining)))
        throw new Refusal(409, 'already_in_business');
      await this.team.removeInvitation(tx, businessId, id);
      return joining;
    });
    return this.business.accountOf(member);
  }
}

function requireAnOwner(team: Teammate[]): void {
  const hasOwner = team.some(({ role, status }) => role === 'owner' && status === 'active');
  if (!hasOwner) throw new Refusal(409, 'last_owner');
}
