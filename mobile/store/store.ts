import { configureStore } from '@reduxjs/toolkit';
import type { Services } from '@/services/services';
import { accountSlice } from './account';
import { connectionSlice } from './connection';
import { deviceData } from './device-data';
import { serverData } from './server-data';
import { settingsSlice, storedSettings, type Settings } from './settings';

export function createStore(services: Services, settings: Settings) {
  const { session, device } = services;
  const store = configureStore({
    reducer: {
      settings: settingsSlice.reducer,
      account: accountSlice.reducer,
      connection: connectionSlice.reducer,
      deviceData: deviceData.reducer,
      serverData: serverData.reducer,
    },
    preloadedState: { settings, account: session.account },
    // These two checks walk every chart cell on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(deviceData.middleware, serverData.middleware),
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
  });
  const { dispatch } = store;

  session.accountChanged.listen(({ account, isNewIdentity }) => {
    dispatch(accountSlice.actions.accountChanged(account));
    if (!isNewIdentity) return;
    dispatch(deviceData.util.resetApiState());
    dispatch(serverData.util.resetApiState());
  });
  session.dataChanged.listen((topics) => dispatch(deviceData.util.invalidateTags(topics)));
  session.syncEvents.listen((event) => dispatch(connectionSlice.actions.syncReported(event)));
  session.api.reached.listen((isReached) => {
    if (isReached !== store.getState().connection.isOffline) return;
    dispatch(connectionSlice.actions.serverReached(isReached));
    if (isReached) dispatch(serverData.util.invalidateTags(['server']));
  });

  let saved = settings;
  store.subscribe(() => {
    if (store.getState().settings === saved) return;
    saved = store.getState().settings;
    void storedSettings(device.preferences).write(saved);
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
