import { selectionAsync } from 'expo-haptics';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export type KeypadKey = `${number}` | '.' | 'backspace' | 'side' | 'main';

interface Props {
  /** Keep this the same function between renders, and the keypad is not redrawn. */
  onKey: (key: KeypadKey) => void;
  mainLabel: string;
  sideLabel: string;
  sideIcon: IconName;
}

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
] as const;
const TALL_PHONE = 760;

export const Keypad = memo(function Keypad({ onKey, mainLabel, sideLabel, sideIcon }: Props) {
  const { t } = useTranslation();
  const isTall = useWindowDimensions().height >= TALL_PHONE;
  return (
    <View className={`flex-row px-[9px] pb-[3px] ${isTall ? 'h-[259px]' : 'h-[207px]'}`}>
      <Digits onKey={onKey} />
      <View className="w-1/4">
        <Key label={t('common.backspace')} size="h-1/4" onPress={() => onKey('backspace')}>
          <Icon name="backspace-outline" size={26} />
        </Key>
        <Key label={sideLabel} size="h-1/4" fill="bg-butter" onPress={() => onKey('side')}>
          <Icon name={sideIcon} size={16} tone="soot" />
          <Text size="small" bold tone="soot" numberOfLines={1}>
            {sideLabel}
          </Text>
        </Key>
        <Key label={mainLabel} size="h-1/2" fill="bg-ink" onPress={() => onKey('main')}>
          <Text bold tone="surface">
            {mainLabel}
          </Text>
        </Key>
      </View>
    </View>
  );
});

const Digits = memo(function Digits({ onKey }: Pick<Props, 'onKey'>) {
  const digit = (key: KeypadKey, size = 'flex-1') => (
    <Key key={key} label={key} size={size} onPress={() => onKey(key)}>
      <Text size="heading" bold>
        {key}
      </Text>
    </Key>
  );
  return (
    <View className="w-3/4">
      {DIGIT_ROWS.map((row) => (
        <View key={row[0]} className="flex-1 flex-row">
          {row.map((key) => digit(key))}
        </View>
      ))}
      <View className="flex-1 flex-row">
        {digit('.', 'w-1/3')}
        {digit('0')}
      </View>
    </View>
  );
});

interface KeyProps {
  label: string;
  size: string;
  fill?: string;
  onPress: () => void;
  children: ReactNode;
}

/** The gap around a key is part of it, so that no tap falls between two. */
export function Key({ label, size, fill = 'bg-field', onPress, children }: KeyProps) {
  function press() {
    onPress();
    selectionAsync().catch(() => undefined);
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={press}
      className={`p-[3px] active:opacity-50 ${size}`}
    >
      <View className={`flex-1 items-center justify-center rounded-2xl ${fill}`}>{children}</View>
    </Pressable>
  );
}
