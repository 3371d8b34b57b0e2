import { readConfig, StartupError } from './config.js';
import { createServer } from './create-server.js';
import { smtpMailer } from './mail/mailer.js';
import { kannelSender } from './sms/sms-sender.js';

try {
  const config = readConfig(process.env);
  const server = await createServer({
    config,
    mailer: smtpMailer(config.smtpUrl, config.mailFrom),
    smsSender: config.smsGatewayUrl ? kannelSender(config.smsGatewayUrl) : null,
  });
  await server.enableShutdownHooks().listen(config.port);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
