import { ROLES } from '@dohani/domain';
import { demoLogin, seedDemoDairy } from './demo/demo-dairy.js';
import { devDatabase } from './databases.js';
import { startLocalServer } from './local-server.js';
import { API_PORT, EXPO_PORT } from './ports.js';

const webOrigin = `http://localhost:${EXPO_PORT}`;
const server = await startLocalServer({
  databaseUrl: (await devDatabase()).url,
  port: API_PORT,
  webOrigin,
});
await seedDemoDairy(server);
server.mailer.onCode = (email, code) => console.log(`Sign-in code for ${email}: ${code}`);
server.smsSender.onSms = ({ phone, text }) => console.log(`SMS for ${phone}: ${text}`);

console.log(`
Dohani is ready. Its API is at ${server.url}.
  In a browser: ${webOrigin}
  On a phone:   join this computer's Wi-Fi and scan Expo's QR code with Expo Go.
  Demo logins:  ${ROLES.map(demoLogin).join(', ')}
  Each sign-in code is printed here.
`);
