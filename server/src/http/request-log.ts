import type { DynamicModule } from '@nestjs/common';
import { LoggerModule } from 'nestjs-pino';

/** Logs the method, path and status alone. Headers, queries and bodies can hold secrets. */
export function requestLog(level: string): DynamicModule {
  return LoggerModule.forRoot({
    pinoHttp: {
      level,
      serializers: {
        req: ({ method, url }: { method: string; url: string }) => ({
          method,
          path: url.split('?')[0],
        }),
        res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
      },
    },
  });
}
