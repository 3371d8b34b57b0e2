import { REFRESH_COOKIE_HEADER, type Tokens } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import type { CookieOptions, Request } from 'express';
import { Config } from '../config.js';
import { REFRESH_TOKEN_MINUTES } from './tokens.service.js';

const NAME = 'dohani_refresh';

/** Keeps a browser's refresh token where scripts cannot read it. */
@Injectable()
export class RefreshCookie {
  private readonly options: CookieOptions;

  constructor(config: Config) {
    this.options = {
      httpOnly: true,
      sameSite: 'strict',
      secure: config.publicUrl.startsWith('https'),
      path: '/auth',
    };
  }

  deliver(request: Request, tokens: Required<Tokens>): Tokens {
    if (!request.get(REFRESH_COOKIE_HEADER)) return tokens;
    request.res?.cookie(NAME, tokens.refreshToken, {
      ...this.options,
      maxAge: REFRESH_TOKEN_MINUTES * 60_000,
    });
    return { accessToken: tokens.accessToken };
  }

  /** Another site cannot add our header to a request, so it cannot spend the cookie. */
  read(request: Request): string {
    const token: unknown = request.get(REFRESH_COOKIE_HEADER) && request.cookies[NAME];
    return typeof token === 'string' ? token : '';
  }

  clear(request: Request): void {
    request.res?.clearCookie(NAME, this.options);
  }
}
