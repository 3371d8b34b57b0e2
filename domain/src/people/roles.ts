export const ROLES = ['owner', 'collector', 'accountant', 'sales'] as const;
export type Role = (typeof ROLES)[number];

/** Who may do what. The app's tabs and the server's guard both read this table. */
const ROLES_BY_PERMISSION = {
  member: ROLES,
  collect: ['owner', 'collector'],
  seeDeletedEntries: ['owner'],
  readMilkmen: ['owner', 'collector', 'accountant'],
  addMilkmen: ['owner', 'collector'],
  editMilkmen: ['owner'],
  /** Milkmen's bank details, balances, ledgers and statements. */
  readLedgers: ['owner', 'accountant'],
  readCharts: ['owner', 'collector'],
  editCharts: ['owner'],
  bill: ['owner', 'accountant'],
  pay: ['owner', 'accountant'],
  keepAccounts: ['owner', 'accountant'],
  readReports: ['owner', 'accountant'],
  sell: ['owner', 'sales'],
  /** Customers and suppliers. */
  readParties: ['owner', 'accountant', 'sales'],
  /** The business's own account, which goes on bills and invoices. */
  readBusinessBank: ['owner', 'accountant', 'sales'],
  /** The profile, the team and the plan. */
  manageBusiness: ['owner'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function can(role: Role, permission: Permission): boolean {
  const allowed: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return allowed.includes(role);
}

const PERMISSION_BY_TAB = {
  Collect: 'collect',
  Milkmen: 'addMilkmen',
  Bills: 'bill',
  Sales: 'sell',
  More: 'member',
} as const satisfies Record<string, Permission>;

export type Tab = keyof typeof PERMISSION_BY_TAB;

export function tabsFor(role: Role): Tab[] {
  const tabs = Object.keys(PERMISSION_BY_TAB) as Tab[];
  return tabs.filter((tab) => can(role, PERMISSION_BY_TAB[tab]));
}
