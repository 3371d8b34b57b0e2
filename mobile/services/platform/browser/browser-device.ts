import { REFRESH_COOKIE_HEADER } from '@dohani/domain';
import type { TokenVault } from '../../api/token-vault';
import type { Device } from '../../device';
import { fileName } from '../../file-name';
import { storedJson } from '../../stored-json';
import { pickChart } from '../pick-chart';
import { sharedParts } from '../shared';
import { openSqlite } from '../sqlite';
import { browserDocuments } from './documents';
import { browserPasskeys } from './passkeys';

const isSignedIn = storedJson<true>(sharedParts.preferences, 'signed-in');

/** No token is stored: the refresh token is an HttpOnly cookie, and buys a new access token. */
const tokens: TokenVault = {
  read: async () => (await isSignedIn.read()) && { accessToken: '' },
  write: (given) => isSignedIn.write(given && true),
};

function download(name: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  link.download = fileName(name, 'csv');
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

export function browserDevice(serverUrl: string): Device {
  return {
    ...sharedParts,
    http: { baseURL: serverUrl, withCredentials: true, headers: { [REFRESH_COOKIE_HEADER]: '1' } },
    openSqlite,
    tokens,
    // A browser has no safer place. Only the PIN's hash goes here.
    secrets: sharedParts.preferences,
    onNetworkChange(listener) {
      const events = ['online', 'offline'];
      events.forEach((event) => window.addEventListener(event, listener));
      return () => events.forEach((event) => window.removeEventListener(event, listener));
    },
    files: { pickChart: () => pickChart((asset) => asset.file), shareCsv: download },
    documents: browserDocuments,
    passkeys: browserPasskeys,
  };
}
