import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import { Frame } from '@/components/layout/Screen';
import { Pail } from '@/components/Pail';
import { useServices } from '@/store/hooks';
import { CurrentPin } from './PinPad';
import { useHasBiometrics } from './use-has-biometrics';

interface Props {
  unlock: () => void;
  promptBiometrics: () => Promise<void>;
}

/** Left alone, Android's Back would close the screens that are hidden behind the lock. */
function useBackLeavesApp() {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => presses.remove();
  }, []);
}

export function UnlockScreen({ unlock, promptBiometrics }: Props) {
  const { lock } = useServices();
  const offersBiometrics = useHasBiometrics() && lock.usesBiometrics();
  const promptOnce = useEffectEvent(promptBiometrics);
  useEffect(() => void promptOnce(), []);
  useBackLeavesApp();

  return (
    <Frame>
      <View className="pt-12">
        <Pail size={96} />
      </View>
      <CurrentPin
        onRight={unlock}
        onBiometrics={offersBiometrics ? () => void promptBiometrics() : undefined}
      />
    </Frame>
  );
}
