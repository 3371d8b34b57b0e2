import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Colour } from '@/constants/colours';
import { useAction, type Action } from '../buttons/use-action';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** A milkman's code, shown in the circle in place of the icon. */
  code?: number | null;
  icon?: IconName;
  figure?: string;
  figureTone?: Colour;
  /** Under the figure: a few words, or a badge. */
  note?: ReactNode;
  end?: ReactNode;
  /** Makes the row a checkbox. */
  isTicked?: boolean;
  onPress?: Action;
}

const FRAME = 'mx-3 min-h-14 flex-row items-center gap-3 border-b border-line py-2';

export function ListRow({
  title,
  subtitle,
  code,
  icon,
  figure,
  figureTone,
  note,
  end,
  isTicked,
  onPress,
}: ListRowProps) {
  const { run } = useAction(onPress);
  const content = (
    <>
      {isTicked !== undefined && <Icon name={isTicked ? 'checkbox' : 'square-outline'} size={26} />}
      {code || icon ? (
        <View className="h-10 min-w-10 items-center justify-center rounded-full bg-cream px-1">
          {code ? (
            <Text size="small" bold>
              {code}
            </Text>
          ) : (
            icon && <Icon name={icon} size={20} />
          )}
        </View>
      ) : null}
      <View className="flex-1">
        <Text bold numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text size="label" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="items-end">
        {figure ? (
          <Text bold tone={figureTone}>
            {figure}
          </Text>
        ) : null}
        {typeof note === 'string' ? (
          <Text size="label" tone="muted">
            {note}
          </Text>
        ) : (
          note
        )}
        {end}
      </View>
    </>
  );
  if (!onPress) return <View className={FRAME}>{content}</View>;
  return (
    <Pressable
      role={isTicked === undefined ? 'button' : 'checkbox'}
      aria-checked={isTicked}
      onPress={run}
      className={`${FRAME} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}

export function ListHeading({ title, figure }: { title: string; figure?: string }) {
  return (
    <View className="flex-row justify-between gap-2 px-3 pt-3">
      <Text role="heading" size="small" bold tone="muted" className="shrink">
        {title}
      </Text>
      <Text size="small" tone="muted">
        {figure}
      </Text>
    </View>
  );
}
