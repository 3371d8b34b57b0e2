import UPNG from 'upng-js';

function fakePort() {
  const port = {
    /** 'on' or 'silent'. */
    power: 'on',
    /** The address of each finished job. */
    jobs: [],
    open: (address) =>
      new Promise((resolve) => {
        if (port.power === 'on')
          resolve({ write: async () => {}, close: async () => port.jobs.push(address) });
      }),
  };
  return port;
}

const blankPicture = Buffer.from(
  UPNG.encode([new Uint8Array(384 * 8 * 4).fill(255).buffer], 384, 8, 0),
).toString('base64');

export function fakeThermalPrinting() {
  return {
    network: fakePort(),
    bluetooth: Object.assign(fakePort(), {
      isPermitted: jest.fn(async () => false),
      askPermission: jest.fn(async () => true),
      paired: async () => [{ name: 'MTP-II', address: '00:11:22:33:44:55' }],
    }),
    capture: async () => blankPicture,
  };
}
