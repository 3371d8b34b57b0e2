import { tabsFor, type Tab } from '@dohani/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { CollectScreen } from '@/features/collect/CollectScreen';
import { MilkmenScreen } from '@/features/milkmen/MilkmenScreen';
import { MoreScreen } from '@/features/settings/MoreScreen';
import { useMember } from '@/store/hooks';

const Navigator = createBottomTabNavigator();

const SCREENS: Partial<Record<Tab, ComponentType>> = {
  Collect: CollectScreen,
  Milkmen: MilkmenScreen,
  More: MoreScreen,
};

export const TAB_PATHS = Object.fromEntries(
  Object.keys(SCREENS).map((tab) => [tab, tab.toLowerCase()]),
);

export function Tabs() {
  return (
    <Navigator.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabsFor(useMember().role).map(
        (tab) => SCREENS[tab] && <Navigator.Screen key={tab} name={tab} component={SCREENS[tab]} />,
      )}
    </Navigator.Navigator>
  );
}
