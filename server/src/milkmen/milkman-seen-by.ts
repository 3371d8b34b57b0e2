import { can, type Milkman, type Role } from '@dohani/domain';

export function milkmanSeenBy(role: Role, milkman: Milkman): Milkman {
  return can(role, 'readLedgers') ? milkman : { ...milkman, bankAccount: null, ifsc: null };
}
