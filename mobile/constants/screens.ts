import type { DatedShift, Tab } from '@dohani/domain';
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
  Sync: undefined;
  Profile: undefined;
  Team: undefined;
  Invite: undefined;
  Plan: undefined;
  Passkeys: undefined;
  AppLock: undefined;
};

export type ScreenProps<Name extends keyof Screens> = StackScreenProps<Screens, Name>;

/** The screens that can be opened with nothing. */
export type PlainScreen = {
  [Name in keyof Screens]: undefined extends Screens[Name] ? Name : never;
}[keyof Screens];
