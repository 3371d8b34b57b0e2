import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { Config } from '../config.js';
import { AccessGuard } from './access.guard.js';
import { AuthController } from './auth.controller.js';
import { EmailCodesRepository } from './email-codes.repository.js';
import { EmailSignInService } from './email-sign-in.service.js';
import { ExpiredRowsSweeper } from './expired-rows.sweeper.js';
import { RateLimiter } from './rate-limiter.js';
import { RefreshCookie } from './refresh-cookie.js';
import { Secrets } from './secrets.js';
import { SignInsRepository } from './sign-ins.repository.js';
import { TokensService } from './tokens.service.js';
import { UsersRepository } from './users.repository.js';

@Module({
  imports: [
    JwtModule.registerAsync({
      inject: [Config],
      useFactory: (config: Config) => ({ secret: config.tokenSecret }),
    }),
  ],
  controllers: [AuthController],
  providers: [
    { provide: APP_GUARD, useClass: AccessGuard },
    EmailCodesRepository,
    EmailSignInService,
    ExpiredRowsSweeper,
    RateLimiter,
    RefreshCookie,
    Secrets,
    SignInsRepository,
    TokensService,
    UsersRepository,
  ],
  exports: [RateLimiter, RefreshCookie, Secrets, TokensService, UsersRepository],
})
export class AuthModule {}
