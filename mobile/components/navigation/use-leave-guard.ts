import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../dialogs/use-confirm';
import { useGo } from './use-go';

/** Asks before the screen is left with unsaved work. Call the returned function once it is saved. */
export function useLeaveGuard(hasUnsavedWork: boolean): () => void {
  const { t } = useTranslation();
  const go = useGo();
  const confirm = useConfirm();
  const mayLeave = useRef(false);

  const ask = useEffectEvent(() =>
    confirm({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      action: t('common.leave.action'),
      isDestructive: true,
    }),
  );

  useEffect(() => {
    if (!hasUnsavedWork) return;
    return go.addListener('beforeRemove', (leaving) => {
      if (mayLeave.current) return;
      leaving.preventDefault();
      void ask().then((isSure) => {
        mayLeave.current = isSure;
        if (isSure) go.dispatch(leaving.data.action);
      });
    });
  }, [go, hasUnsavedWork]);

  return () => {
    mayLeave.current = true;
  };
}
