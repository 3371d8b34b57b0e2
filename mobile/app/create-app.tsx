import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '@/i18n/i18n';
import type { Device } from '@/services/device';
import { openServices, type Services } from '@/services/services';
import { loadSettings } from '@/store/settings';
import { createStore, type AppStore } from '@/store/store';
import { App } from './App';
import { StartNotice } from './StartNotice';

type Start =
  | { stage: 'elsewhere' | 'failed'; i18n: i18n }
  | { stage: 'ready'; i18n: i18n; services: Services; store: AppStore };

/** Resolves when this copy of the app may open the database. */
type TakeTurn = (onMustWait: () => void) => Promise<void>;

const FONTS = {
  NotoRegular: NotoSansDevanagari_400Regular,
  NotoBold: NotoSansDevanagari_700Bold,
  ...Ionicons.font,
};

export function createApp(device: Device, takeTurn?: TakeTurn) {
  let turn: Promise<void> | undefined;

  async function start(report: (start: Start) => void): Promise<void> {
    // The system's own font will do if ours cannot be loaded.
    const fonts = loadAsync(FONTS).catch(() => undefined);
    const settings = await loadSettings(device.preferences);
    const i18n = await createI18n(settings.language ?? 'en');
    try {
      await (turn ??= takeTurn?.(() => report({ stage: 'elsewhere', i18n })));
      const services = await openServices(device);
      await fonts;
      report({ stage: 'ready', i18n, services, store: createStore(services, settings) });
    } catch {
      report({ stage: 'failed', i18n });
    }
  }

  return function Dohani() {
    const [state, setState] = useState<Start | null>(null);
    useEffect(() => void start(setState), []);
    if (!state) return null;
    return (
      <I18nextProvider i18n={state.i18n}>
        {state.stage === 'ready' ? (
          <App services={state.services} store={state.store} />
        ) : (
          <StartNotice stage={state.stage} onRetry={() => start(setState)} />
        )}
      </I18nextProvider>
    );
  };
}
