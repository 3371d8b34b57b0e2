import { isSafeServerAddress } from '@dohani/domain';

/**
 * The server that a phone talks to. A release build must be given an https address.
 * A bundle served by Expo has a `bundleHost`, which is what "localhost" then means.
 */
export function phoneServerUrl(configured: unknown, bundleHost: string | undefined): string {
  const url = typeof configured === 'string' && isSafeServerAddress(configured) ? configured : '';
  if (url.startsWith('https://')) return url.replace(/\/$/, '');
  if (url && bundleHost) return url.replace('localhost', bundleHost.replace(/:\d+$/, ''));
  throw new Error('Build the app with SERVER_URL set to the https address of its server.');
}
