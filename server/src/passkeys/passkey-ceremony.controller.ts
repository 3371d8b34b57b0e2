import {
  newPasskeySchema,
  passkeyCodeSchema,
  passkeyProofSchema,
  passkeyTicketSchema,
  type PasskeyCode,
  type PasskeyTicket,
} from '@dohani/domain';
import { Controller, HttpCode, Ip, Post, Req } from '@nestjs/common';
import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import type { Request } from 'express';
import { RateLimiter } from '../auth/rate-limiter.js';
import { RefreshCookie } from '../auth/refresh-cookie.js';
import { Permit } from '../http/access.js';
import { ValidBody } from '../http/validation.js';
import { PasskeysService } from './passkeys.service.js';

interface Proof {
  credential: AuthenticationResponseJSON;
  codeChallenge: string;
}

/** Called from a browser that holds no token. Each step is unlocked by the one before. */
@Controller('auth/passkey')
export class PasskeyCeremonyController {
  constructor(
    private readonly passkeys: PasskeysService,
    private readonly limiter: RateLimiter,
    private readonly cookie: RefreshCookie,
  ) {}

  @Post('new-challenge')
  @Permit('anyone')
  beginAdding(@ValidBody(passkeyTicketSchema) { ticket }: PasskeyTicket) {
    return this.passkeys.beginAdding(ticket);
  }

  @Post('new')
  @Permit('anyone')
  add(@ValidBody(newPasskeySchema) body: { credential: RegistrationResponseJSON }) {
    return this.passkeys.add(body.credential);
  }

  @Post('challenge')
  @Permit('anyone')
  async beginSignIn(@Ip() client: string) {
    await this.limiter.count('requestsPerClient', client);
    return this.passkeys.beginSignIn();
  }

  @Post('proof')
  @Permit('anyone')
  prove(@ValidBody(passkeyProofSchema) { credential, codeChallenge }: Proof) {
    return this.passkeys.codeFor(credential, codeChallenge);
  }

  @Post('verify')
  @Permit('anyone')
  @HttpCode(200)
  async verify(@ValidBody(passkeyCodeSchema) body: PasskeyCode, @Req() request: Request) {
    return this.cookie.deliver(request, await this.passkeys.tradeCode(body));
  }
}
