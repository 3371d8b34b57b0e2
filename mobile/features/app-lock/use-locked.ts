import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useServices } from '@/store/hooks';

const AWAY_MS = 60_000;

export function useLocked() {
  const { t } = useTranslation();
  const { lock, device, session } = useServices();
  const [state, setState] = useState<'unopened' | 'locked' | 'open'>(
    lock.isSet() ? 'unopened' : 'open',
  );
  const isPrompting = useRef(false);

  useEffect(() => {
    let leftAt: number | null = null;
    const changes = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') {
        // The biometric prompt itself sends the app to the background.
        if (!isPrompting.current) leftAt ??= device.now();
        return;
      }
      const away = leftAt === null ? 0 : device.now() - leftAt;
      leftAt = null;
      // A negative time means that the clock was turned back.
      if (lock.isSet() && (away >= AWAY_MS || away < 0))
        setState((now) => (now === 'open' ? 'locked' : now));
    });
    return () => changes.remove();
  }, [device, lock]);

  useEffect(
    () => session.accountChanged.listen(({ account }) => !account && setState('open')),
    [session],
  );

  async function promptBiometrics() {
    if (isPrompting.current || !lock.usesBiometrics() || !(await device.biometrics?.isAvailable()))
      return;
    isPrompting.current = true;
    const prompt = { promptMessage: t('lock.prompt'), cancelLabel: t('lock.usePin') };
    const isConfirmed = await device.biometrics?.confirm(prompt).catch(() => false);
    isPrompting.current = false;
    if (!isConfirmed) return;
    setState('open');
    await lock.forgiveWrongTries();
  }

  return {
    isLocked: state !== 'open',
    wasEverOpen: state !== 'unopened',
    unlock: () => setState('open'),
    promptBiometrics,
  };
}
