import type { Permission } from '@dohani/domain';
import type { ComponentType } from 'react';
import type { ScreenProps, Screens } from '@/constants/screens';
import { AppLockScreen } from '@/features/app-lock/AppLockScreen';
import { ShiftSummaryScreen } from '@/features/collect/ShiftSummaryScreen';
import { MilkmanFormScreen } from '@/features/milkmen/MilkmanFormScreen';
import { MilkmanScreen } from '@/features/milkmen/MilkmanScreen';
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

  Profile: { component: ProfileScreen, path: 'profile', permission: 'manageBusiness' },
  Team: { component: TeamScreen, path: 'team', permission: 'manageBusiness' },
  Invite: { component: InviteScreen, path: 'invite', permission: 'manageBusiness' },
  Plan: { component: PlanScreen, path: 'plan', permission: 'manageBusiness' },
  Sync: { component: SyncScreen, path: 'sync', permission: 'member' },
  Passkeys: { component: PasskeysScreen, path: 'passkeys', permission: 'member' },
  AppLock: { component: AppLockScreen, path: 'app-lock', permission: 'member' },
};
