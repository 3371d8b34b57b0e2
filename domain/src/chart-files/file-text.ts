import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** Reads UTF-8, or the UTF-16 that Excel marks with a byte-order mark. */
export function fileText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, 'utf-8');
}
