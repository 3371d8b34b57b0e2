import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useChoose } from '@/components/dialogs/use-choose';
import { useConfirm } from '@/components/dialogs/use-confirm';
import { toast } from '@/components/feedback/toast';
import { useServices, useSetting } from '@/store/hooks';

export function useBluetooth() {
  const { t } = useTranslation();
  const bluetooth = useServices().device.thermal?.bluetooth;
  const confirm = useConfirm();
  const choose = useChoose();
  const [isDenied, setIsDenied] = useSetting('isBluetoothDenied');

  // The user may have granted it in the phone's settings meanwhile.
  const checkAgain = useEffectEvent(() => {
    if (isDenied) void bluetooth?.isPermitted().then((isPermitted) => setIsDenied(!isPermitted));
  });
  useEffect(() => {
    checkAgain();
    const returns = AppState.addEventListener('change', checkAgain);
    return () => returns.remove();
  }, []);

  async function pickPaired() {
    if (!bluetooth) return undefined;
    if (!(await bluetooth.isPermitted())) {
      if (
        !(await confirm({
          title: t('printers.permissionTitle'),
          message: t('printers.permissionReason'),
          action: t('common.next'),
        }))
      )
        return undefined;
      if (!(await bluetooth.askPermission())) return setIsDenied(true);
    }
    const paired = await bluetooth.paired().catch(() => []);
    if (paired.length === 0) return void toast(t('printers.nonePaired'), 'bad');
    return choose(
      t('printers.paired'),
      paired.map((value) => ({ value, label: value.name, icon: 'print-outline' })),
    );
  }

  return {
    isOffered: Boolean(bluetooth) && !isDenied,
    isDenied: Boolean(bluetooth) && isDenied,
    pickPaired,
  };
}
