import { can, isMember, type MemberAccount } from '@dohani/domain';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDismissSheets } from '@/components/dialogs/sheets';
import { usePalette } from '@/components/theme';
import type { Screens } from '@/constants/screens';
import { PrintHost } from '@/features/printing/PrintHost';
import { JoinOrCreateScreen } from '@/features/sign-in/JoinOrCreateScreen';
import { LanguageScreen } from '@/features/sign-in/LanguageScreen';
import { SignInScreen } from '@/features/sign-in/SignInScreen';
import { FirstSyncGate } from '@/features/sync/FirstSyncGate';
import { useKeepSyncing } from '@/features/sync/use-keep-syncing';
import { MemberContext, useAppSelector, useSetting } from '@/store/hooks';
import { HiddenBehind } from './HiddenBehind';
import { STACK } from './stack';
import { TAB_PATHS, Tabs } from './Tabs';

const Stack = createStackNavigator();

const ADDRESSES: LinkingOptions<Screens>['config'] = {
  path: 'app',
  initialRouteName: 'Home',
  screens: {
    Home: { screens: TAB_PATHS },
    ...Object.fromEntries(Object.entries(STACK).map(([name, { path }]) => [name, path])),
  },
};

export function Routes() {
  const [language] = useSetting('language');
  const account = useAppSelector((state) => state.account);
  if (!language) return <LanguageScreen />;
  if (!account) return <SignInScreen language={language} />;
  if (!isMember(account)) return <JoinOrCreateScreen account={account} />;
  return <MemberRoutes member={account} />;
}

function MemberRoutes({ member }: { member: MemberAccount }) {
  const { t } = useTranslation();
  const { surface } = usePalette();
  useKeepSyncing();
  const allowed = Object.entries(STACK).filter(([, { permission }]) =>
    can(member.role, permission),
  );

  return (
    <MemberContext value={member}>
      <FirstSyncGate>
        <PrintHost>
          <NavigationContainer
            theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: surface } }}
            linking={{ enabled: Platform.OS === 'web', prefixes: [], config: ADDRESSES }}
            // A browser's Back button can leave a screen from under its sheet.
            onStateChange={useDismissSheets()}
            documentTitle={{ formatter: () => t('common.appName') }}
          >
            <Stack.Navigator
              screenOptions={{
                headerShown: false,
                cardStyle: { flex: 1 },
                detachPreviousScreen: Platform.OS !== 'web',
              }}
              screenLayout={({ children }) => <HiddenBehind>{children}</HiddenBehind>}
            >
              <Stack.Screen name="Home" component={Tabs} />
              {allowed.map(([name, { component }]) => (
                <Stack.Screen key={name} name={name} component={component as ComponentType} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </PrintHost>
      </FirstSyncGate>
    </MemberContext>
  );
}
