import { ActivityIndicator, Pressable } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { usePalette } from '../theme';
import { useAction, type Action } from './use-action';

const LOOKS = {
  main: { frame: 'border-ink bg-ink', tone: 'surface' },
  outline: { frame: 'border-muted', tone: 'ink' },
  danger: { frame: 'border-bad', tone: 'bad' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: Action;
  icon?: IconName;
  look?: keyof typeof LOOKS;
  disabled?: boolean;
  /** Shows progress for work that something else started, such as the Enter key. */
  isWorking?: boolean;
  /** Shares a row equally with its neighbours. */
  inRow?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  look = 'main',
  disabled = false,
  isWorking,
  inRow,
}: ButtonProps) {
  const { run, isBusy } = useAction(onPress);
  const { frame, tone } = LOOKS[look];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={run}
      className={`min-h-[50px] flex-row items-center justify-center gap-2 rounded-full border px-3 active:opacity-70 ${frame} ${disabled ? 'opacity-40' : ''} ${inRow ? 'flex-1' : ''}`}
    >
      {isBusy || isWorking ? (
        <ActivityIndicator color={palette[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text bold tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
