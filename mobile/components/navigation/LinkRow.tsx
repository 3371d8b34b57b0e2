import { CommonActions } from '@react-navigation/native';
import type { PlainScreen } from '@/constants/screens';
import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from '../lists/ListRow';
import { useGo } from './use-go';

type Props = Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> & { to: PlainScreen };

/** A menu row that opens a screen. */
export function LinkRow({ to, ...row }: Props) {
  const go = useGo();
  return (
    <ListRow
      {...row}
      end={<Icon name="chevron-forward" size={18} tone="muted" />}
      onPress={() => go.dispatch(CommonActions.navigate(to))}
    />
  );
}
