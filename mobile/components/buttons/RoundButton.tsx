import { Pressable } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { useAction, type Action } from './use-action';

interface Props {
  icon: IconName;
  label: string;
  onPress: Action;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, disabled = false }: Props) {
  const { run, isBusy } = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={run}
      className={`h-12 w-12 items-center justify-center rounded-full bg-field active:bg-line ${disabled || isBusy ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} />
    </Pressable>
  );
}
