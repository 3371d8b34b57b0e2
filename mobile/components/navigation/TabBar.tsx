import type { Tab } from '@dohani/domain';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

const ICONS: Record<Tab, IconName> = {
  Collect: 'water-outline',
  Milkmen: 'people-outline',
  Bills: 'receipt-outline',
  Sales: 'bag-handle-outline',
  More: 'menu-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="w-full max-w-xl flex-row self-center rounded-t-3xl border border-b-0 border-line"
      style={{ paddingBottom: insets.bottom }}
    >
      {(state.routeNames as Tab[]).map((tab, index) => {
        const isActive = index === state.index;
        return (
          <Pressable
            key={tab}
            role="tab"
            aria-label={t(`tabs.${tab}`)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(tab)}
            className="flex-1 items-center pb-0.5 pt-1.5 active:opacity-70"
          >
            <View
              className={`h-[30px] w-14 items-center justify-center rounded-full ${isActive ? 'bg-butter' : 'bg-surface'}`}
            >
              <Icon name={ICONS[tab]} tone={isActive ? 'soot' : 'muted'} />
            </View>
            <Text size="label" bold={isActive} tone={isActive ? 'ink' : 'muted'}>
              {t(`tabs.${tab}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
