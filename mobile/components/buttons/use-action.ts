import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { problemText } from '@/i18n/wording';
import { problemOf } from '@/services/problem-error';
import { toast } from '../feedback/toast';

export type Action = () => unknown;

/** While an action runs, further presses are ignored. If it fails, the user is told why. */
export function useAction(action: Action | undefined) {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const isRunning = useRef(false);

  function run(): void {
    if (isRunning.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;

    isRunning.current = true;
    setIsBusy(true);
    result
      .catch((error: unknown) => toast(problemText(t, problemOf(error)), 'bad'))
      .finally(() => {
        isRunning.current = false;
        setIsBusy(false);
      });
  }
  return { run, isBusy };
}
