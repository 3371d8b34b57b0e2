/** Tokens and bank details travel to this address, so it is https unless it is this computer. */
export function isSafeServerAddress(address: string): boolean {
  return /^(https:\/\/[a-z0-9.-]+|http:\/\/localhost)(:\d+)?\/?$/i.test(address);
}
