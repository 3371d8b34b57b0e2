/** Handed in, so that tests can move time. */
export class Clock {
  now(): Date {
    return new Date();
  }

  minutesFromNow(minutes: number): Date {
    return new Date(this.now().getTime() + minutes * 60_000);
  }
}
