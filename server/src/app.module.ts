import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { AuthModule } from './auth/auth.module.js';
import { BusinessModule } from './business/business.module.js';
import { ChartsModule } from './charts/charts.module.js';
import { Clock } from './clock.js';
import { CollectionsModule } from './collections/collections.module.js';
import { Config } from './config.js';
import { Database } from './database/database.js';
import { ErrorFilter } from './http/error.filter.js';
import { HealthController } from './http/health.controller.js';
import { requestLog } from './http/request-log.js';
import { Mailer } from './mail/mailer.js';
import { MilkmenModule } from './milkmen/milkmen.module.js';
import { PasskeysModule } from './passkeys/passkeys.module.js';
import { ReRatingModule } from './re-rating/re-rating.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TeamModule } from './team/team.module.js';

/** What an entry point hands to the server. */
export interface ServerParts {
  config: Config;
  mailer: Mailer;
  clock?: Clock;
}

@Module({
  imports: [
    AuthModule,
    PasskeysModule,
    BusinessModule,
    TeamModule,
    MilkmenModule,
    ChartsModule,
    CollectionsModule,
    ReRatingModule,
    SyncModule,
  ],
  controllers: [HealthController],
  providers: [Database, { provide: APP_FILTER, useClass: ErrorFilter }],
})
export class AppModule {
  static with({ config, mailer, clock = new Clock() }: ServerParts): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [requestLog(config.logLevel)],
      providers: [
        { provide: Config, useValue: config },
        { provide: Mailer, useValue: mailer },
        { provide: Clock, useValue: clock },
      ],
      exports: [Config, Mailer, Clock, Database],
    };
  }
}
