import { tabsFor, type Tab } from '@dohani/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { BillsScreen } from '@/features/bills/BillsScreen';
import { CollectScreen } from '@/features/collect/CollectScreen';
import { MilkmenScreen } from '@/features/milkmen/MilkmenScreen';
import { SalesMenuScreen } from '@/features/sales/SalesMenuScreen';
import { MoreScreen } from '@/features/settings/MoreScreen';
import { useMember } from '@/store/hooks';

const BottomTabs = createBottomTabNavigator();

const SCREENS: Record<Tab, ComponentType> = {
  Collect: CollectScreen,
  Milkmen: MilkmenScreen,
  Bills: BillsScreen,
  Sales: SalesMenuScreen,
  More: MoreScreen,
};

export const TAB_PATHS = Object.fromEntries(
  Object.keys(SCREENS).map((tab) => [tab, tab.toLowerCase()]),
);

export function Tabs() {
  return (
    <BottomTabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabsFor(useMember().role).map((tab) => (
        <BottomTabs.Screen key={tab} name={tab} component={SCREENS[tab]} />
      ))}
    </BottomTabs.Navigator>
  );
}
