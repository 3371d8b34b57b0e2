import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import { Buffer } from 'buffer';
import UPNG from 'upng-js';
import { DOTS_ACROSS, type Printer, type PrinterPort } from './printer';

// Cheap printers have a buffer of about 4 kB, and print about 400 rows a second.
const BAND_ROWS = 24;
const BAND_PAUSE_MS = 60;
/** Closing a Bluetooth link drops what it has not yet delivered. */
const DRAIN_MS = 400;
const PATIENCE_MS = 4500;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

// A line feed after a band would print a white stripe through the letters.
const encoder = () =>
  new ReceiptPrinterEncoder({
    language: 'esc-pos',
    imageMode: 'raster',
    columns: 48,
    feedAfterBlock: false,
  });

function inTime<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The printer did not answer.')), PATIENCE_MS);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Sends a picture, because these printers have no Devanagari and no rupee sign of their own. */
export async function printImage(
  port: PrinterPort,
  printer: Printer,
  base64Png: string,
): Promise<void> {
  const opening = port.open(printer.address);
  const connection = await inTime(opening).catch((error: unknown) => {
    // A link that opens too late must not be left to block the next job.
    opening.then((late) => late.close()).catch(() => undefined);
    throw error;
  });

  try {
    await inTime(connection.write(encoder().initialize().encode()));
    for (const band of bandsOf(base64Png, DOTS_ACROSS[printer.paperMm])) {
      await inTime(
        connection.write(encoder().image(band, band.width, band.height, 'threshold', 160).encode()),
      );
      await pause(BAND_PAUSE_MS);
    }
    // The feed carries the last line past the cutter.
    await inTime(connection.write(encoder().newline(5).cut().encode()));
    await pause(DRAIN_MS);
  } finally {
    await connection.close().catch(() => undefined);
  }
}

/** Each band is exactly the paper's width, padded with white. */
function* bandsOf(base64Png: string, width: number) {
  const png = UPNG.decode(Uint8Array.from(Buffer.from(base64Png, 'base64')).buffer);
  const pixels = new Uint8Array(UPNG.toRGBA8(png)[0] ?? new ArrayBuffer(0));
  const rowBytes = Math.min(width, png.width) * 4;

  for (let top = 0; top < png.height; top += BAND_ROWS) {
    const data = new Uint8ClampedArray(width * BAND_ROWS * 4).fill(255);
    for (let row = 0; row < BAND_ROWS; row++) {
      const start = (top + row) * png.width * 4;
      data.set(pixels.subarray(start, start + rowBytes), row * width * 4);
    }
    yield { width, height: BAND_ROWS, data };
  }
}
