import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../buttons/Button';
import { Icon } from '../Icon';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { SheetBody } from './SheetBody';
import { useSheet } from './sheets';

export interface Question {
  title: string;
  message: string;
  action: string;
  isDestructive?: boolean;
}

export function useConfirm() {
  const { t } = useTranslation();
  const openSheet = useSheet();
  return async ({ title, message, action, isDestructive }: Question): Promise<boolean> => {
    const answer = await openSheet<boolean>(title, (close) => (
      <SheetBody>
        <View className="flex-row items-center gap-3 px-1 pb-2">
          <View className="h-12 w-12 items-center justify-center rounded-2xl bg-cream">
            <Icon name={isDestructive ? 'warning-outline' : 'help-outline'} />
          </View>
          <Text className="flex-1">{message}</Text>
        </View>
        <Row>
          <Button inRow look="outline" label={t('common.cancel')} onPress={() => close(false)} />
          <Button
            inRow
            look={isDestructive ? 'danger' : 'main'}
            label={action}
            onPress={() => close(true)}
          />
        </Row>
      </SheetBody>
    ));
    return answer === true;
  };
}

export function useConfirmDelete() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (message: string) =>
    confirm({
      title: t('common.deleteTitle'),
      message,
      action: t('common.delete'),
      isDestructive: true,
    });
}
