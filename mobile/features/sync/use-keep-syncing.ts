import { useEffect } from 'react';
import { AppState } from 'react-native';
import { keepSyncing } from '@/services/sync/schedule';
import { useServices } from '@/store/hooks';

export function useKeepSyncing(): void {
  const { session, device } = useServices();
  const { sync } = session;

  useEffect(() => {
    if (!sync) return;
    const stopSchedule = keepSyncing(sync, session.syncEvents);
    const stopWatching = device.onNetworkChange(() => void sync.run());
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void sync.run();
    });
    return () => {
      stopSchedule();
      stopWatching();
      returns.remove();
    };
  }, [device, session, sync]);
}
