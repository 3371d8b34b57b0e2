import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { SheetHost } from '@/components/dialogs/sheets';
import { ToastHost } from '@/components/feedback/ToastHost';
import { SchemeContext, Themed } from '@/components/theme';
import { UnlockScreen } from '@/features/app-lock/UnlockScreen';
import { useLocked } from '@/features/app-lock/use-locked';
import { Routes } from '@/routes/Routes';
import type { Services } from '@/services/services';
import { identityOf } from '@/services/session';
import { ServicesContext, useAppSelector, useSetting } from '@/store/hooks';
import type { AppStore } from '@/store/store';
import { StartNotice } from './StartNotice';

export function App({ services, store }: { services: Services; store: AppStore }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <Provider store={store}>
              <Shell />
            </Provider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Shell() {
  const { i18n } = useTranslation();
  const [language] = useSetting('language');
  const [theme] = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const lock = useLocked();
  // No screen or sheet outlives the user, business and role that it was opened for.
  const identity = useAppSelector((state) => identityOf(state.account));

  useEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Themed className="flex-1">
        <View className="flex-1 bg-surface">
          {/* Hidden, not removed, so that half-typed work is still there after the lock. */}
          <View style={{ flex: 1, display: lock.isLocked ? 'none' : 'flex' }}>
            <SheetHost key={identity} isHidden={lock.isLocked}>
              <ErrorBoundary
                fallbackRender={({ resetErrorBoundary }) => (
                  <StartNotice stage="crashed" onRetry={resetErrorBoundary} />
                )}
              >
                {lock.wasEverOpen && <Routes />}
              </ErrorBoundary>
            </SheetHost>
            <ToastHost />
          </View>
          {lock.isLocked && <UnlockScreen {...lock} />}
        </View>
      </Themed>
    </SchemeContext>
  );
}
