import type { Permission } from '@dohani/domain';
import type { ComponentType } from 'react';
import type { ScreenProps, Screens } from '@/constants/screens';
import { AccountsMenuScreen } from '@/features/accounts/AccountsMenuScreen';
import { DuesScreen } from '@/features/accounts/DuesScreen';
import { ExpenseFormScreen } from '@/features/accounts/ExpenseFormScreen';
import { ExpensesScreen } from '@/features/accounts/ExpensesScreen';
import { AppLockScreen } from '@/features/app-lock/AppLockScreen';
import { BillScreen } from '@/features/bills/BillScreen';
import { GenerateBillsScreen } from '@/features/bills/GenerateBillsScreen';
import { ShiftSummaryScreen } from '@/features/collect/ShiftSummaryScreen';
import { DeliveriesScreen } from '@/features/delivery/DeliveriesScreen';
import { RouteFormScreen } from '@/features/delivery/RouteFormScreen';
import { RoutesScreen } from '@/features/delivery/RoutesScreen';
import { SubscriptionFormScreen } from '@/features/delivery/SubscriptionFormScreen';
import { SubscriptionsScreen } from '@/features/delivery/SubscriptionsScreen';
import { MilkmanFormScreen } from '@/features/milkmen/MilkmanFormScreen';
import { MilkmanScreen } from '@/features/milkmen/MilkmanScreen';
import { LedgersScreen } from '@/features/milkmen/MilkmenScreen';
import { PartyFormScreen } from '@/features/parties/PartyFormScreen';
import { CustomersScreen, SuppliersScreen } from '@/features/parties/PartyListScreens';
import { BulkPaymentScreen } from '@/features/payments/BulkPaymentScreen';
import { PaymentFormScreen } from '@/features/payments/PaymentFormScreen';
import {
  MilkmanPaymentsScreen,
  ReceiptsScreen,
  SupplierPaymentsScreen,
} from '@/features/payments/PaymentListScreens';
import { PaymentsMenuScreen } from '@/features/payments/PaymentsMenuScreen';
import { PrintersScreen } from '@/features/printing/PrintersScreen';
import { BatchFormScreen } from '@/features/processing/BatchFormScreen';
import { ProcessingScreen } from '@/features/processing/ProcessingScreen';
import { ProductFormScreen } from '@/features/products/ProductFormScreen';
import { ProductsScreen } from '@/features/products/ProductsScreen';
import { PurchaseFormScreen } from '@/features/purchases/PurchaseFormScreen';
import { PurchasesScreen } from '@/features/purchases/PurchasesScreen';
import { ChartScreen } from '@/features/rate-charts/ChartScreen';
import { ChartsScreen } from '@/features/rate-charts/ChartsScreen';
import { ClrConstantsScreen } from '@/features/rate-charts/ClrConstantsScreen';
import {
  CopyChartScreen,
  EditChartScreen,
  NewChartScreen,
} from '@/features/rate-charts/editor/ChartEditorScreens';
import { ImportChartScreen } from '@/features/rate-charts/import/ImportChartScreen';
import { ReRateScreen } from '@/features/rate-charts/ReRateScreen';
import { DeletedEntriesScreen } from '@/features/register/DeletedEntriesScreen';
import { EntryScreen } from '@/features/register/EntryScreen';
import { RegisterScreen } from '@/features/register/RegisterScreen';
import { CollectionReportScreen } from '@/features/reports/CollectionReportScreen';
import { ReportsMenuScreen } from '@/features/reports/ReportsMenuScreen';
import { SalesReportScreen } from '@/features/reports/SalesReportScreen';
import { SaleFormScreen } from '@/features/sales/SaleFormScreen';
import { SaleListScreen } from '@/features/sales/SaleListScreen';
import { SaleScreen } from '@/features/sales/SaleScreen';
import { PasskeysScreen } from '@/features/settings/PasskeysScreen';
import { PlanScreen } from '@/features/settings/PlanScreen';
import { ProfileScreen } from '@/features/settings/ProfileScreen';
import { SyncScreen } from '@/features/sync/SyncScreen';
import { InviteScreen } from '@/features/team/InviteScreen';
import { TeamScreen } from '@/features/team/TeamScreen';

type Stack = {
  [Name in Exclude<keyof Screens, 'Home'>]: {
    component: ComponentType<ScreenProps<Name>>;
    /** Its address in the web version. */
    path: string;
    permission: Permission;
  };
};

/** The screens that open over the tabs. */
export const STACK: Stack = {
  Register: { component: RegisterScreen, path: 'register', permission: 'collect' },
  DeletedEntries: {
    component: DeletedEntriesScreen,
    path: 'deleted-entries',
    permission: 'seeDeletedEntries',
  },
  Entry: { component: EntryScreen, path: 'entries/:id', permission: 'collect' },
  ShiftSummary: {
    component: ShiftSummaryScreen,
    path: 'shifts/:date/:shift',
    permission: 'collect',
  },
  Milkman: { component: MilkmanScreen, path: 'milkmen/:id', permission: 'readMilkmen' },
  MilkmanForm: { component: MilkmanFormScreen, path: 'milkman/:id?', permission: 'addMilkmen' },

  Charts: { component: ChartsScreen, path: 'charts', permission: 'editCharts' },
  Chart: { component: ChartScreen, path: 'charts/:id', permission: 'editCharts' },
  NewChart: { component: NewChartScreen, path: 'new-chart', permission: 'editCharts' },
  EditChart: { component: EditChartScreen, path: 'charts/:id/edit', permission: 'editCharts' },
  CopyChart: { component: CopyChartScreen, path: 'charts/:id/copy', permission: 'editCharts' },
  ImportChart: { component: ImportChartScreen, path: 'import-chart', permission: 'editCharts' },
  ClrConstants: { component: ClrConstantsScreen, path: 'clr', permission: 'editCharts' },
  ReRate: { component: ReRateScreen, path: 're-rate', permission: 'editCharts' },

  GenerateBills: { component: GenerateBillsScreen, path: 'generate-bills', permission: 'bill' },
  Bill: { component: BillScreen, path: 'bills/:id', permission: 'bill' },
  Ledgers: { component: LedgersScreen, path: 'ledgers', permission: 'readLedgers' },
  PaymentsMenu: { component: PaymentsMenuScreen, path: 'payments', permission: 'pay' },
  BulkPayment: { component: BulkPaymentScreen, path: 'bulk-payment', permission: 'pay' },
  MilkmanPayments: {
    component: MilkmanPaymentsScreen,
    path: 'milkman-payments',
    permission: 'pay',
  },
  SupplierPayments: {
    component: SupplierPaymentsScreen,
    path: 'supplier-payments',
    permission: 'pay',
  },
  Receipts: { component: ReceiptsScreen, path: 'receipts', permission: 'pay' },
  PaymentForm: {
    component: PaymentFormScreen,
    path: 'payment/:partyType(milkman|supplier|customer)',
    permission: 'pay',
  },

  SaleList: { component: SaleListScreen, path: 'all-sales', permission: 'sell' },
  Sale: { component: SaleScreen, path: 'sales/:id', permission: 'sell' },
  SaleForm: { component: SaleFormScreen, path: 'sale/:id?', permission: 'sell' },
  Products: { component: ProductsScreen, path: 'products', permission: 'sell' },
  ProductForm: { component: ProductFormScreen, path: 'product/:id?', permission: 'sell' },
  Purchases: { component: PurchasesScreen, path: 'purchases', permission: 'sell' },
  PurchaseForm: { component: PurchaseFormScreen, path: 'purchase/:id?', permission: 'sell' },
  Processing: { component: ProcessingScreen, path: 'processing', permission: 'sell' },
  BatchForm: { component: BatchFormScreen, path: 'batch/:id?', permission: 'sell' },
  Customers: { component: CustomersScreen, path: 'customers', permission: 'sell' },
  Suppliers: { component: SuppliersScreen, path: 'suppliers', permission: 'sell' },
  PartyForm: {
    component: PartyFormScreen,
    path: 'party/:kind(customer|supplier)/:id?',
    permission: 'sell',
  },
  Routes: { component: RoutesScreen, path: 'routes', permission: 'sell' },
  RouteForm: { component: RouteFormScreen, path: 'route/:id?', permission: 'sell' },
  Subscriptions: { component: SubscriptionsScreen, path: 'subscriptions', permission: 'sell' },
  SubscriptionForm: {
    component: SubscriptionFormScreen,
    path: 'subscription/:id?',
    permission: 'sell',
  },
  Deliveries: { component: DeliveriesScreen, path: 'deliveries', permission: 'sell' },

  AccountsMenu: { component: AccountsMenuScreen, path: 'accounts', permission: 'keepAccounts' },
  Dues: { component: DuesScreen, path: 'dues', permission: 'keepAccounts' },
  Expenses: { component: ExpensesScreen, path: 'expenses', permission: 'keepAccounts' },
  ExpenseForm: { component: ExpenseFormScreen, path: 'expense/:id?', permission: 'keepAccounts' },
  ReportsMenu: { component: ReportsMenuScreen, path: 'reports', permission: 'readReports' },
  SalesReport: { component: SalesReportScreen, path: 'reports/sales', permission: 'readReports' },
  CollectionReport: {
    component: CollectionReportScreen,
    path: 'reports/collection',
    permission: 'readReports',
  },

  Profile: { component: ProfileScreen, path: 'profile', permission: 'manageBusiness' },
  Team: { component: TeamScreen, path: 'team', permission: 'manageBusiness' },
  Invite: { component: InviteScreen, path: 'invite', permission: 'manageBusiness' },
  Plan: { component: PlanScreen, path: 'plan', permission: 'manageBusiness' },
  Sync: { component: SyncScreen, path: 'sync', permission: 'member' },
  Printers: { component: PrintersScreen, path: 'printers', permission: 'member' },
  Passkeys: { component: PasskeysScreen, path: 'passkeys', permission: 'member' },
  AppLock: { component: AppLockScreen, path: 'app-lock', permission: 'member' },
};
