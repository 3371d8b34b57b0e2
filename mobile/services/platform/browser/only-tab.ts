const LOCK = 'dohani-database';

/** The database can be open in one tab. Resolves when it is this tab's, and keeps it until it closes. */
export function becomeOnlyTab(onMustWait: () => void): Promise<void> {
  return new Promise((resolve) => {
    function hold() {
      resolve();
      return new Promise<never>(() => undefined);
    }
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onMustWait();
      return navigator.locks.request(LOCK, hold);
    });
  });
}
