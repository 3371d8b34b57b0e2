import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Themed } from '@/components/theme';

interface Props {
  stage: 'elsewhere' | 'failed' | 'crashed';
  onRetry: () => unknown;
}

export function StartNotice({ stage, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Themed className="flex-1">
      <View className="flex-1 items-center bg-surface">
        <EmptyState
          icon={stage === 'elsewhere' ? 'browsers-outline' : 'alert-circle-outline'}
          title={t(`common.start.${stage}`)}
          hint={t(`common.start.${stage}Hint`)}
        >
          {stage !== 'elsewhere' && <Button label={t('common.retry')} onPress={onRetry} />}
        </EmptyState>
      </View>
    </Themed>
  );
}
