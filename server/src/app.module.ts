import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER } from '@nestjs/core';
import { AuthModule } from './auth/auth.module.js';
import { BillsModule } from './bills/bills.module.js';
import { BusinessModule } from './business/business.module.js';
import { ChartsModule } from './charts/charts.module.js';
import { Clock } from './clock.js';
import { CollectionsModule } from './collections/collections.module.js';
import { Config } from './config.js';
import { Database } from './database/database.js';
import { DuesModule } from './dues/dues.module.js';
import { ExpensesModule } from './expenses/expenses.module.js';
import { ErrorFilter } from './http/error.filter.js';
import { HealthController } from './http/health.controller.js';
import { requestLog } from './http/request-log.js';
import { LedgersModule } from './ledgers/ledgers.module.js';
import { Mailer } from './mail/mailer.js';
import { MilkmenModule } from './milkmen/milkmen.module.js';
import { PartiesModule } from './parties/parties.module.js';
import { PasskeysModule } from './passkeys/passkeys.module.js';
import { PaymentsModule } from './payments/payments.module.js';
import { ProcessingModule } from './processing/processing.module.js';
import { ProductsModule } from './products/products.module.js';
import { PurchasesModule } from './purchases/purchases.module.js';
import { ReRatingModule } from './re-rating/re-rating.module.js';
import { ReportsModule } from './reports/reports.module.js';
import { SalesModule } from './sales/sales.module.js';
import { SmsSender } from './sms/sms-sender.js';
import { SubscriptionsModule } from './subscriptions/subscriptions.module.js';
import { SyncModule } from './sync/sync.module.js';
import { TeamModule } from './team/team.module.js';

/** What an entry point hands to the server. */
export interface ServerParts {
  config: Config;
  mailer: Mailer;
  /** Null when the operator has no SMS gateway. */
  smsSender: SmsSender | null;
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
    BillsModule,
    LedgersModule,
    PaymentsModule,
    PartiesModule,
    ProductsModule,
    SalesModule,
    PurchasesModule,
    ProcessingModule,
    SubscriptionsModule,
    ExpensesModule,
    DuesModule,
    ReportsModule,
  ],
  controllers: [HealthController],
  providers: [Database, { provide: APP_FILTER, useClass: ErrorFilter }],
})
export class AppModule {
  static with({ config, mailer, smsSender, clock = new Clock() }: ServerParts): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [requestLog(config.logLevel)],
      providers: [
        { provide: Config, useValue: config },
        { provide: Mailer, useValue: mailer },
        { provide: SmsSender, useValue: smsSender },
        { provide: Clock, useValue: clock },
      ],
      exports: [Config, Mailer, SmsSender, Clock, Database],
    };
  }
}
