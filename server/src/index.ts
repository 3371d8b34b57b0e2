export { Clock } from './clock.js';
export { readConfig, StartupError, type Config } from './config.js';
export { createServer } from './create-server.js';
export { connectOrExplain } from './database/migrate.js';
export { Mailer, smtpMailer, type Mail } from './mail/mailer.js';
export { kannelSender, SmsSender, type Sms } from './sms/sms-sender.js';
