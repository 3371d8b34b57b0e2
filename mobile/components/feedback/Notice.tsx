import type { Problem } from '@dohani/domain';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { problemText } from '@/i18n/wording';
import { useAction, type Action } from '../buttons/use-action';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { TINTS, type Tone } from './tones';

const ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  bad: 'alert-circle-outline',
  plum: 'information-circle-outline',
  muted: 'information-circle-outline',
};

interface Props {
  text: string;
  /** A few words at the right. */
  aside?: string;
  tone?: Tone;
  icon?: IconName;
  onPress?: Action;
}

export function Notice({ text, aside, tone = 'caution', icon = ICONS[tone], onPress }: Props) {
  const { run } = useAction(onPress);
  const frame = `flex-row items-center gap-2 rounded-2xl px-3 py-1.5 ${TINTS[tone]}`;
  const content = (
    <>
      <Icon name={icon} size={20} tone={tone} />
      <Text size="small" tone={tone} className="flex-1">
        {text}
      </Text>
      {aside ? (
        <Text size="label" tone={tone}>
          {aside}
        </Text>
      ) : null}
    </>
  );
  if (!onPress)
    return (
      <View role="alert" aria-live="polite" className={frame}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-live="polite"
      onPress={run}
      className={`min-h-12 active:opacity-70 ${frame}`}
    >
      {content}
      <Icon name="chevron-forward" size={16} tone={tone} />
    </Pressable>
  );
}

export function ProblemNotice({ problem }: { problem: Problem | null | undefined }) {
  const { t } = useTranslation();
  return problem ? <Notice tone="bad" text={problemText(t, problem)} /> : null;
}
