import { useState } from 'react';
import { useServices } from '@/store/hooks';

/** A new record's id is made once for the form, so that saving it twice stores it once. */
export function useRecordId(existing?: { id: string } | null): string {
  const { device } = useServices();
  const [newId] = useState(() => device.newId());
  return existing?.id ?? newId;
}
