import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Key } from '@/components/keypad/Keypad';
import { Text } from '@/components/Text';
import { PIN_LENGTH } from '@/services/app-lock';
import { useServices } from '@/store/hooks';

interface Props {
  title: string;
  error?: string;
  onPin: (pin: string) => unknown;
  onBiometrics?: () => void;
}

const KEY_SIZE = 'h-16 w-1/3';

export function PinPad({ title, error, onPin, onBiometrics }: Props) {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');

  function type(text: string) {
    const digits = text.replace(/\D/g, '');
    setPin(digits.length < PIN_LENGTH ? digits : '');
    if (digits.length >= PIN_LENGTH) onPin(digits);
  }
  const digitKey = (digit: string) => (
    <Key key={digit} label={digit} size={KEY_SIZE} onPress={() => type(pin + digit)}>
      <Text size="heading" bold>
        {digit}
      </Text>
    </Key>
  );

  return (
    <View className="flex-1 p-3">
      <View className="grow items-center justify-center gap-2">
        <Text role="heading" size="figure" bold>
          {title}
        </Text>
        <View className="flex-row gap-4 p-4">
          {Array.from({ length: PIN_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-4 w-4 rounded-full border-2 border-ink ${index < pin.length ? 'bg-ink' : 'bg-surface'}`}
            />
          ))}
          {/* Unseen, for screen readers and real keyboards. */}
          <TextInput
            aria-label={title}
            value={pin}
            onChangeText={type}
            secureTextEntry
            autoFocus
            autoComplete="off"
            inputMode="none"
            showSoftInputOnFocus={false}
            className="absolute inset-0 opacity-0"
          />
        </View>
        <Text role="alert" size="small" tone="bad" className="min-h-11 text-center">
          {error}
        </Text>
      </View>
      <View className="flex-row flex-wrap">
        {[...'123456789'].map(digitKey)}
        {onBiometrics ? (
          <Key label={t('lock.biometrics')} size={KEY_SIZE} onPress={onBiometrics}>
            <Icon name="finger-print" size={28} />
          </Key>
        ) : (
          <View className={KEY_SIZE} />
        )}
        {digitKey('0')}
        <Key label={t('common.backspace')} size={KEY_SIZE} onPress={() => setPin(pin.slice(0, -1))}>
          <Icon name="backspace-outline" size={26} />
        </Key>
      </View>
    </View>
  );
}

export function CurrentPin({
  onRight,
  onBiometrics,
}: Pick<Props, 'onBiometrics'> & { onRight: () => unknown }) {
  const { t } = useTranslation();
  const { lock } = useServices();
  const [error, setError] = useState<string>();

  async function check(pin: string) {
    if (await lock.check(pin)) await onRight();
    else setError(t('lock.wrong', { count: lock.triesLeft() }));
  }
  return <PinPad title={t('lock.enter')} error={error} onPin={check} onBiometrics={onBiometrics} />;
}
