import type { Device } from './device';
import { storedJson } from './stored-json';

export const PIN_LENGTH = 4;
const MAX_TRIES = 5;

interface StoredLock {
  salt: string;
  hash: string;
  wrongTries: number;
  usesBiometrics: boolean;
}

/** The PIN's hash and its count of wrong tries, which stay in the secure store. */
export async function openAppLock(device: Device, onOutOfTries: () => Promise<void>) {
  const stored = storedJson<StoredLock>(device.secrets, 'lock');
  let lock = await stored.read();

  async function keep(next: StoredLock | null): Promise<void> {
    lock = next;
    await stored.write(next);
  }

  return {
    isSet: () => lock !== null,
    usesBiometrics: () => lock?.usesBiometrics ?? false,
    triesLeft: () => MAX_TRIES - (lock?.wrongTries ?? 0),
    remove: () => keep(null),
    forgiveWrongTries: () => keep(lock && { ...lock, wrongTries: 0 }),
    allowBiometrics: (usesBiometrics: boolean) => keep(lock && { ...lock, usesBiometrics }),

    async setPin(pin: string): Promise<void> {
      const salt = device.newId();
      const hash = await device.sha256(salt + pin);
      await keep({ salt, hash, wrongTries: 0, usesBiometrics: lock?.usesBiometrics ?? false });
    },

    async check(pin: string): Promise<boolean> {
      if (!lock) return false;
      // Counted before it is checked, so that killing the app wins no extra try.
      const tried = { ...lock, wrongTries: lock.wrongTries + 1 };
      await keep(tried);

      const isRight =
        tried.wrongTries <= MAX_TRIES && (await device.sha256(tried.salt + pin)) === tried.hash;
      if (isRight) await keep({ ...tried, wrongTries: 0 });
      else if (tried.wrongTries >= MAX_TRIES) await onOutOfTries();
      return isRight;
    },
  };
}

export type AppLock = Awaited<ReturnType<typeof openAppLock>>;
