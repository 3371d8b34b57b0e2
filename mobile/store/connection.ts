import type { Problem } from '@dohani/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SyncEvent } from '@/services/sync/sync';

export interface Connection {
  isOffline: boolean;
  isSyncing: boolean;
  /** Records received so far in a long pull. */
  received: number;
  /** What stopped the last sync. */
  problem: Problem | null;
}

const initialState: Connection = { isOffline: false, isSyncing: false, received: 0, problem: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    serverReached(connection, { payload }: PayloadAction<boolean>) {
      connection.isOffline = !payload;
    },
    syncReported(connection, { payload: event }: PayloadAction<SyncEvent>) {
      if (event.type === 'started') Object.assign(connection, { isSyncing: true, received: 0 });
      if (event.type === 'progressed') connection.received = event.received;
      if (event.type === 'ended')
        Object.assign(connection, { isSyncing: false, problem: event.problem });
    },
  },
});
