import 'reflect-metadata';
import { LIMITS, SERVER_TIME_HEADER } from '@dohani/domain';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { Logger } from 'nestjs-pino';
import { AppModule, type ServerParts } from './app.module.js';
import { Clock } from './clock.js';
import { migrate } from './database/migrate.js';
import { serveOpenApi } from './http/open-api.js';
import { webVersion } from './http/web-version.js';

/** Migrates the database and builds the server, ready to listen. */
export async function createServer(parts: ServerParts): Promise<NestExpressApplication> {
  const { config } = parts;
  await migrate(config.databaseUrl);

  const app = await NestFactory.create<NestExpressApplication>(AppModule.with(parts), {
    bodyParser: false,
    logger: ['error'],
  });
  app.useLogger(app.get(Logger));
  app.set('trust proxy', config.trustedProxies);
  app.set('etag', false);
  app.enableCors({
    origin: [config.webOrigin],
    credentials: true,
    exposedHeaders: SERVER_TIME_HEADER,
    maxAge: 3600,
  });
  app.use(securityHeaders(), compression(), webVersion());
  app.use(apiHeaders(app.get(Clock)), cookieParser());
  app.useBodyParser('json', { limit: LIMITS.requestBodyBytes });
  serveOpenApi(app);
  return app;
}

function securityHeaders(): RequestHandler {
  // The web version's SQLite is WebAssembly, and a picked logo is a blob.
  const directives = {
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
  };
  return helmet({ contentSecurityPolicy: { directives } });
}

function apiHeaders(clock: Clock): RequestHandler {
  return (_request, response, next) => {
    response.set({ [SERVER_TIME_HEADER]: clock.now().getTime(), 'cache-control': 'no-store' });
    next();
  };
}
