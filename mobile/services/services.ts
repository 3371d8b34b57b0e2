import { openAppLock, type AppLock } from './app-lock';
import type { Device } from './device';
import { ProblemError } from './problem-error';
import { Session } from './session';
import type { Sync } from './sync/sync';

export interface Services {
  device: Device;
  session: Session;
  lock: AppLock;
  /** The signed-in member's sync. Throws when there is none. */
  sync: () => Sync;
}

export async function openServices(device: Device): Promise<Services> {
  const session = await Session.open(device);
  const lock = await openAppLock(device, () => session.signOut());

  // A PIN belongs to one sign-in.
  if (!session.account) await lock.remove();
  session.accountChanged.listen(({ account }) => {
    if (!account) void lock.remove();
  });

  function sync(): Sync {
    if (!session.sync) throw new ProblemError({ code: 'signed_out' });
    return session.sync;
  }
  return { device, session, lock, sync };
}
