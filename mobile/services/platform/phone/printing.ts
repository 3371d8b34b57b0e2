import { Buffer } from 'buffer';
import { PermissionsAndroid, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { networkPort } from '../../printer/network-port';
import type { BluetoothPort, ThermalPrinting } from '../../printer/printer';

// Loaded on first use: Expo Go lacks both libraries, and one of them throws on import there.
const loadBluetooth = async () => (await import('react-native-bluetooth-classic')).default;
const loadConnect = async () => (await import('react-native-tcp-socket')).default.createConnection;

/** Before Android 12, paired devices need no permission from the user. */
function bluetoothPermissions() {
  const { BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
  return Number(Platform.Version) >= 31 ? [BLUETOOTH_CONNECT, BLUETOOTH_SCAN] : [];
}

const bluetooth: BluetoothPort = {
  async isPermitted() {
    const checks = await Promise.all(
      bluetoothPermissions().map((each) => PermissionsAndroid.check(each)),
    );
    return checks.every(Boolean);
  },

  async askPermission() {
    await PermissionsAndroid.requestMultiple(bluetoothPermissions());
    return this.isPermitted();
  },

  async paired() {
    const radio = await loadBluetooth();
    if (!(await radio.isBluetoothEnabled())) await radio.requestBluetoothEnabled();
    return (await radio.getBondedDevices()).map(({ name, address }) => ({ name, address }));
  },

  async open(address) {
    // Without the permission, Android ends the app in place of refusing the call.
    if (!(await this.isPermitted())) throw new Error('Bluetooth is not permitted.');
    const printer = await (await loadBluetooth()).connectToDevice(address);
    return {
      write: (bytes) => printer.write(Buffer.from(bytes).toString('base64'), 'base64'),
      close: () => printer.disconnect(),
    };
  },
};

export const phonePrinting: ThermalPrinting = {
  network: networkPort(loadConnect),
  bluetooth: Platform.OS === 'android' ? bluetooth : undefined,
  capture: (view) =>
    captureRef({ current: view }, { format: 'png', result: 'base64', useRenderInContext: true }),
};
