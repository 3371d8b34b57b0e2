import { phoneServerUrl } from './server-url';

test('a release build takes its https address', () => {
  expect(phoneServerUrl('https://dairy.example/', undefined)).toBe('https://dairy.example');
});

test.each([undefined, 'http://dairy.example', 'http://localhost:3000'])(
  'a release build refuses %s',
  (url) => {
    expect(() => phoneServerUrl(url, undefined)).toThrow('https');
  },
);

test('for a bundle served by Expo, localhost is the computer that served it', () => {
  expect(phoneServerUrl('http://localhost:3000', 'laptop.example:8081')).toBe(
    'http://laptop.example:3000',
  );
});
