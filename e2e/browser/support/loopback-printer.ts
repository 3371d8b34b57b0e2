import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createConnection, createServer } from 'node:net';
import { buffer } from 'node:stream/consumers';

// Node takes the phone app's files for CommonJS.
const require = createRequire(import.meta.url);
const { networkPort } = require('@/services/printer/network-port');
const { printImage } = require('@/services/printer/print-image');

const RASTER_COMMAND = Buffer.from([0x1d, 0x76, 0x30, 0x00]);

/** Prints a picture to a TCP listener on loopback, and reads the ESC/POS that arrives. */
export async function printOnLoopback(png, paperMm) {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const received = once(listener, 'connection').then(([socket]) => buffer(socket));
  await printImage(
    networkPort(async () => createConnection),
    { address: `127.0.0.1:${listener.address().port}`, paperMm },
    png.toString('base64'),
  );
  const bytes = await received;
  listener.close();

  // Reading stops at the first byte between two bands, which on paper would be a white stripe.
  const rows = [];
  let at = bytes.indexOf(RASTER_COMMAND);
  while (bytes.subarray(at, at + 4).equals(RASTER_COMMAND)) {
    const [width, height] = [bytes.readUInt16LE(at + 4), bytes.readUInt16LE(at + 6)];
    at += 8;
    for (let row = 0; row < height; row++, at += width) {
      rows.push(
        [...bytes.subarray(at, at + width)]
          .map((byte) => byte.toString(2).padStart(8, '0'))
          .join(''),
      );
    }
  }
  return { rows, ending: bytes.subarray(at).toString('hex') };
}
