import type { Tokens } from '@dohani/domain';
import NetInfo from '@react-native-community/netinfo';
import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import type { Device, TextStore } from '../../device';
import { storedJson } from '../../stored-json';
import { sharedParts } from '../shared';
import { openSqlite } from '../sqlite';
import { phoneDocuments } from './documents';
import { phoneFiles } from './files';
import { phonePasskeys } from './passkeys';
import { phonePrinting } from './printing';

const THIS_DEVICE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secrets: TextStore = {
  getItem: (key) => SecureStore.getItemAsync(key, THIS_DEVICE_ONLY),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, THIS_DEVICE_ONLY),
  removeItem: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE_ONLY),
};

export function phoneDevice(serverUrl: string): Device {
  // By default it would ask Google whether the phone is online.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (reply) => Promise.resolve(reply.ok),
  });

  return {
    ...sharedParts,
    http: { baseURL: serverUrl },
    openSqlite,
    secrets,
    tokens: storedJson<Tokens>(secrets, 'tokens'),
    onNetworkChange: (listener) => NetInfo.addEventListener(listener),
    files: phoneFiles,
    documents: phoneDocuments,
    thermal: phonePrinting,
    passkeys: phonePasskeys(serverUrl),
    biometrics: {
      isAvailable: isEnrolledAsync,
      // The phone's own passcode is often known to the whole family.
      confirm: async (prompt) =>
        (await authenticateAsync({ ...prompt, disableDeviceFallback: true, fallbackLabel: '' }))
          .success,
    },
  };
}
