import type { DatedShift, PartyKind, PartyType, Tab } from '@dohani/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

type ById = { id: string };
/** A form adds without an id, and edits with one. */
type AddOrEdit = { id?: string } | undefined;

/** Every screen, with what it is opened with. */
export type Screens = {
  Home: NavigatorScreenParams<Record<Tab, undefined>> | undefined;
  Register: undefined;
  DeletedEntries: undefined;
  Entry: ById;
  ShiftSummary: DatedShift;
  Milkman: ById;
  MilkmanForm: AddOrEdit;
  Charts: undefined;
  Chart: ById;
  NewChart: undefined;
  EditChart: ById;
  CopyChart: ById;
  ImportChart: undefined;
  ClrConstants: undefined;
  ReRate: undefined;

  GenerateBills: undefined;
  Bill: ById;
  Ledgers: undefined;
  PaymentsMenu: undefined;
  BulkPayment: undefined;
  MilkmanPayments: undefined;
  SupplierPayments: undefined;
  Receipts: undefined;
  PaymentForm: { partyType: PartyType; partyId?: string };

  SaleList: undefined;
  Sale: ById;
  SaleForm: AddOrEdit;
  Products: undefined;
  ProductForm: AddOrEdit;
  Purchases: undefined;
  PurchaseForm: AddOrEdit;
  Processing: undefined;
  BatchForm: AddOrEdit;
  Customers: undefined;
  Suppliers: undefined;
  PartyForm: { kind: PartyKind; id?: string };
  Routes: undefined;
  RouteForm: AddOrEdit;
  Subscriptions: undefined;
  SubscriptionForm: AddOrEdit;
  Deliveries: undefined;

  AccountsMenu: undefined;
  Dues: undefined;
  Expenses: undefined;
  ExpenseForm: AddOrEdit;
  ReportsMenu: undefined;
  SalesReport: undefined;
  CollectionReport: undefined;

  Sync: undefined;
  Profile: undefined;
  Team: undefined;
  Invite: undefined;
  Plan: undefined;
  Printers: undefined;
  Passkeys: undefined;
  AppLock: undefined;
};

export type ScreenProps<Name extends keyof Screens> = StackScreenProps<Screens, Name>;

/** The screens that can be opened with nothing. */
export type PlainScreen = {
  [Name in keyof Screens]: undefined extends Screens[Name] ? Name : never;
}[keyof Screens];
