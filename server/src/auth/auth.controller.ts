import {
  codeAnswerSchema,
  codeRequestSchema,
  refreshSchema,
  type CodeAnswer,
  type CodeRequest,
  type RefreshRequest,
} from '@dohani/domain';
import { Controller, HttpCode, Ip, Post, Req } from '@nestjs/common';
import type { Request } from 'express';
import { Permit } from '../http/access.js';
import { ValidBody } from '../http/validation.js';
import { EmailSignInService } from './email-sign-in.service.js';
import { RefreshCookie } from './refresh-cookie.js';
import { TokensService } from './tokens.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly emailSignIn: EmailSignInService,
    private readonly tokens: TokensService,
    private readonly cookie: RefreshCookie,
  ) {}

  @Post('email/request')
  @Permit('anyone')
  @HttpCode(200)
  async requestCode(@ValidBody(codeRequestSchema) body: CodeRequest, @Ip() client: string) {
    await this.emailSignIn.sendCode(body, client);
    return {};
  }

  @Post('email/verify')
  @Permit('anyone')
  @HttpCode(200)
  async verifyCode(
    @ValidBody(codeAnswerSchema) body: CodeAnswer,
    @Ip() client: string,
    @Req() request: Request,
  ) {
    return this.cookie.deliver(request, await this.emailSignIn.verify(body, client));
  }

  @Post('refresh')
  @Permit('anyone')
  @HttpCode(200)
  async refresh(@ValidBody(refreshSchema) body: RefreshRequest, @Req() request: Request) {
    const tokens = await this.tokens.refresh(body.refreshToken ?? this.cookie.read(request));
    return this.cookie.deliver(request, tokens);
  }

  @Post('sign-out')
  @Permit('anyone')
  @HttpCode(200)
  async signOut(@ValidBody(refreshSchema) body: RefreshRequest, @Req() request: Request) {
    await this.tokens.revoke(body.refreshToken ?? this.cookie.read(request));
    this.cookie.clear(request);
    return {};
  }
}
