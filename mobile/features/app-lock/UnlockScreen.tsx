import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { Frame } from '@/components/layout/Screen';
import { Pail } from '@/components/Pail';
import { useServices } from '@/store/hooks';
import { CurrentPin } from './PinPad';
import { useHasBiometrics } from './use-has-biometrics';

interface Props {
  unlock: () => void;
  promptBiometrics: () => Promise<void>;
}

export function UnlockScreen({ unlock, promptBiometrics }: Props) {
  const { lock } = useServices();
  const offersBiometrics = useHasBiometrics() && lock.usesBiometrics();
  const promptOnce = useEffectEvent(promptBiometrics);
  useEffect(() => void promptOnce(), []);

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
