import { isSafeServerAddress } from '@dohani/domain';
import { number, object, string, ValidationError } from 'yup';

/** A reason the server cannot start, in words for whoever runs it. */
export class StartupError extends Error {}

export abstract class Config {
  abstract databaseUrl: string;
  abstract tokenSecret: string;
  /** An origin, with no slash at the end. */
  abstract publicUrl: string;
  /** Where the web version is served from. */
  abstract webOrigin: string;
  abstract trustedProxies: string;
  abstract logLevel: string;
}

const setting = () => string().defined('${path} is missing.');

const environmentSchema = object({
  DATABASE_URL: setting().matches(
    /^mysql:\/\/.+\/[\w-]+/,
    '${path} must look like mysql://user:password@host/database.',
  ),
  SMTP_URL: setting().matches(/^smtps?:\/\/./, '${path} must start with smtp:// or smtps://.'),
  MAIL_FROM: setting().matches(/@/, '${path} must hold an email address.'),
  TOKEN_SECRET: setting().min(32, '${path} must have at least 32 characters.'),
  PUBLIC_URL: setting().test({
    message: '${path} must be an https address with no path, unless its host is localhost.',
    skipAbsent: true,
    test: isSafeServerAddress,
  }),
  PORT: number()
    .typeError('${path} must be a number.')
    .required('${path} is missing.')
    .integer()
    .min(0)
    .max(65535),
  SMS_GATEWAY_URL: string().matches(
    /^(https?:\/\/.+)?$/,
    '${path} must be an http or https address.',
  ),
  TRUSTED_PROXIES: string().default('loopback'),
  LOG_LEVEL: string().oneOf(['silent', 'error', 'info']).default('info'),
});

export function readConfig(environment: NodeJS.ProcessEnv) {
  try {
    const values = environmentSchema.validateSync({ ...environment }, { abortEarly: false });
    const publicUrl = new URL(values.PUBLIC_URL).origin;
    return {
      databaseUrl: values.DATABASE_URL,
      smtpUrl: values.SMTP_URL,
      mailFrom: values.MAIL_FROM,
      tokenSecret: values.TOKEN_SECRET,
      publicUrl,
      webOrigin: publicUrl,
      port: values.PORT,
      smsGatewayUrl: values.SMS_GATEWAY_URL,
      trustedProxies: values.TRUSTED_PROXIES,
      logLevel: values.LOG_LEVEL,
    };
  } catch (error) {
    throw error instanceof ValidationError ? new StartupError(error.errors.join('\n')) : error;
  }
}
