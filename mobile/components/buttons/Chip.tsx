import { Pressable } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useAction, type Action } from './use-action';

interface Props {
  label: string;
  onPress: Action;
  icon?: IconName;
  isSet?: boolean;
}

/** A pill that opens a choice. */
export function Chip({ label, onPress, icon, isSet = false }: Props) {
  const { run } = useAction(onPress);
  const tone = isSet ? 'soot' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={run}
      className={`h-12 shrink flex-row items-center gap-1 rounded-full px-3 active:opacity-70 ${isSet ? 'bg-butter' : 'bg-field'}`}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text size="small" bold tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      <Icon name="chevron-down" size={14} tone={tone} />
    </Pressable>
  );
}
