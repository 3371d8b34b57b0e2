import { problem, textField } from '@dohani/domain';
import { object } from 'yup';

export const PAPER_WIDTHS = [58, 80] as const;

export interface Printer {
  kind: 'bluetooth' | 'network';
  name: string;
  /** A Bluetooth address, or `IP:port`. */
  address: string;
  paperMm: (typeof PAPER_WIDTHS)[number];
}

export const DOTS_ACROSS = { 58: 384, 80: 576 };

const BYTE = '(25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const IP_AND_PORT = new RegExp(`^(${BYTE}\\.){3}${BYTE}:[1-9]\\d{0,4}$`);
const USUAL_PORT = 9100;

export const networkPrinterSchema = object({
  address: textField(
    (text) => text.replace(/\s/g, '') + (text.includes(':') ? '' : `:${USUAL_PORT}`),
  )
    .required(problem('bad_printer_address'))
    .test(
      'address',
      problem('bad_printer_address'),
      (address) => IP_AND_PORT.test(address) && Number(address.split(':')[1]) <= 65535,
    ),
});

interface PrinterConnection {
  write(bytes: Uint8Array): Promise<unknown>;
  close(): Promise<unknown>;
}

export interface PrinterPort {
  open(address: string): Promise<PrinterConnection>;
}

export interface BluetoothPort extends PrinterPort {
  isPermitted(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  paired(): Promise<Pick<Printer, 'name' | 'address'>[]>;
}

export interface ThermalPrinting {
  network: PrinterPort;
  /** Absent on iOS, which lets no ordinary app use Bluetooth Classic. */
  bluetooth?: BluetoothPort;
  /** A picture of a mounted view, pixel for pixel, as a base64 PNG. */
  capture(view: object): Promise<string>;
}
