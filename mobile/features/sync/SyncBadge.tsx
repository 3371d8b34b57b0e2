import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { TINTS } from '@/components/feedback/tones';
import { Icon } from '@/components/Icon';
import { useGo } from '@/components/navigation/use-go';
import { Text } from '@/components/Text';
import { useIsOffline } from '@/store/hooks';
import { useUnsentCountsQuery } from './queries';

export function SyncBadge() {
  const { t } = useTranslation();
  const go = useGo();
  const isOffline = useIsOffline();
  const { unsent = 0, failed = 0, replaced = 0 } = useUnsentCountsQuery().data ?? {};
  const total = unsent + replaced;
  if (total === 0 && !isOffline) return null;

  const needsUser = failed + replaced > 0;
  const tone = needsUser ? 'bad' : 'caution';
  const cloud = isOffline ? 'cloud-offline-outline' : 'cloud-upload-outline';
  const label =
    total > 0
      ? t(needsUser ? 'sync.badgeAttention' : 'sync.badge', { total })
      : t('common.offline');
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => go.navigate('Sync')}
      className={`h-12 min-w-12 flex-row items-center justify-center gap-1 rounded-full px-2 active:opacity-70 ${TINTS[tone]}`}
    >
      <Icon name={needsUser ? 'alert-circle-outline' : cloud} size={18} tone={tone} />
      {total > 0 && (
        <Text size="small" bold tone={tone}>
          {total}
        </Text>
      )}
    </Pressable>
  );
}
