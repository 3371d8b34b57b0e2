import { useEffect, useState } from 'react';
import { useServices } from '@/store/hooks';

export function useHasBiometrics(): boolean {
  const { biometrics } = useServices().device;
  const [isAvailable, setIsAvailable] = useState(false);
  useEffect(() => void biometrics?.isAvailable().then(setIsAvailable), [biometrics]);
  return isAvailable;
}
