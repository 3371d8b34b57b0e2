import type { CoreDevice } from './device';
import { storedJson } from './stored-json';

interface Correction {
  offset: number;
  serverTime: number;
}

const MINUTE = 60_000;

/** The device's clock, corrected by the server's. Cheap phones are often days off. */
export async function openClock(device: Pick<CoreDevice, 'preferences' | 'now'>) {
  const stored = storedJson<Correction>(device.preferences, 'clock');
  let last = (await stored.read()) ?? { offset: 0, serverTime: 0 };

  return {
    now: () => new Date(device.now() + last.offset),

    correct(serverTime: number): void {
      last = { offset: serverTime - device.now(), serverTime };
      // Only a restart needs the stored copy, and the next answer writes it again.
      stored.write(last).catch(() => undefined);
    },

    /** Whether the device's clock seems to have been changed since the server was last heard. */
    isInDoubt(): boolean {
      const wentBack = device.now() + last.offset < last.serverTime - MINUTE;
      const wasSlowAndCaughtUp = last.offset > 60 * MINUTE && device.now() >= last.serverTime;
      return wentBack || wasSlowAndCaughtUp;
    },
  };
}

export type Clock = Awaited<ReturnType<typeof openClock>>;
