import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SwitchField } from '@/components/fields/SwitchField';
import { Screen } from '@/components/layout/Screen';
import { useServices } from '@/store/hooks';
import { CurrentPin, PinPad } from './PinPad';
import { useHasBiometrics } from './use-has-biometrics';

type Step = 'overview' | 'beforeChange' | 'beforeRemove' | 'newPin';

export function AppLockScreen() {
  const { t } = useTranslation();
  const { lock } = useServices();
  const [step, setStep] = useState<Step>('overview');
  const finish = () => setStep('overview');
  return (
    <Screen title={t('lock.title')}>
      {step === 'overview' && <Overview onStep={setStep} />}
      {step === 'beforeChange' && <CurrentPin onRight={() => setStep('newPin')} />}
      {step === 'beforeRemove' && <CurrentPin onRight={() => lock.remove().then(finish)} />}
      {step === 'newPin' && <NewPin onChosen={(pin) => lock.setPin(pin).then(finish)} />}
    </Screen>
  );
}

function Overview({ onStep }: { onStep: (step: Step) => void }) {
  const { t } = useTranslation();
  const { lock } = useServices();
  const hasBiometrics = useHasBiometrics();
  const [usesBiometrics, setUsesBiometrics] = useState(lock.usesBiometrics());

  if (!lock.isSet()) {
    return (
      <EmptyState icon="lock-open-outline" title={t('lock.isOff')} hint={t('lock.hint')}>
        <Button label={t('lock.set')} onPress={() => onStep('newPin')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="lock-closed-outline" title={t('lock.isOn')} hint={t('lock.hint')}>
      {hasBiometrics && (
        <SwitchField
          label={t('lock.biometrics')}
          value={usesBiometrics}
          onChange={(isOn) => void lock.allowBiometrics(isOn).then(() => setUsesBiometrics(isOn))}
        />
      )}
      <Button look="outline" label={t('lock.change')} onPress={() => onStep('beforeChange')} />
      <Button look="danger" label={t('lock.remove')} onPress={() => onStep('beforeRemove')} />
    </EmptyState>
  );
}

function NewPin({ onChosen }: { onChosen: (pin: string) => unknown }) {
  const { t } = useTranslation();
  const [{ first, error }, setProgress] = useState<{ first?: string; error?: string }>({});
  if (!first)
    return (
      <PinPad
        title={t('lock.enterNew')}
        error={error}
        onPin={(pin) => setProgress({ first: pin })}
      />
    );
  return (
    <PinPad
      title={t('lock.enterAgain')}
      onPin={(pin) => (pin === first ? onChosen(pin) : setProgress({ error: t('lock.mismatch') }))}
    />
  );
}
