import { createHash, randomUUID } from 'node:crypto';
import type { Passkey, PasskeyCode, PasskeyTicket, Tokens } from '@dohani/domain';
import { Injectable } from '@nestjs/common';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';
import { Secrets } from '../auth/secrets.js';
import { TokensService } from '../auth/tokens.service.js';
import { Clock } from '../clock.js';
import { Config } from '../config.js';
import { Database } from '../database/database.js';
import { Refusal } from '../http/refusal.js';
import { PasskeySteps } from './passkey-steps.js';
import { PasskeysRepository } from './passkeys.repository.js';

/** ES256 and RS256. Pinned, because the library's defaults vary with the Node version. */
const supportedAlgorithmIDs = [-7, -257];

const refused = () => new Refusal(401, 'passkey_refused');

@Injectable()
export class PasskeysService {
  private readonly rpID: string;
  private readonly expected: { expectedRPID: string; expectedOrigin: string[] };

  constructor(
    config: Config,
    private readonly database: Database,
    private readonly passkeys: PasskeysRepository,
    private readonly steps: PasskeySteps,
    private readonly tokens: TokensService,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
  ) {
    this.rpID = new URL(config.publicUrl).hostname;
    this.expected = {
      expectedRPID: this.rpID,
      expectedOrigin: [config.publicUrl, config.webOrigin],
    };
  }

  list(userId: string): Promise<Passkey[]> {
    return this.passkeys.list(this.database, userId);
  }

  remove(userId: string, id: string): Promise<void> {
    return this.passkeys.remove(this.database, userId, id);
  }

  /** Lets a browser add one passkey for this user, without holding the user's tokens. */
  async issueTicket(userId: string): Promise<PasskeyTicket> {
    const ticket = this.secrets.random();
    await this.steps.remember('ticket', ticket, userId);
    return { ticket };
  }

  async beginAdding(ticket: string) {
    const holder = await this.steps.spend('ticket', ticket);
    if (!holder?.userId || !holder.email) throw refused();
    const options = await generateRegistrationOptions({
      rpName: 'Dohani',
      rpID: this.rpID,
      userID: new TextEncoder().encode(holder.userId),
      userName: holder.email,
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      supportedAlgorithmIDs,
    });
    await this.steps.remember('new-challenge', options.challenge, holder.userId);
    return options;
  }

  async add(response: RegistrationResponseJSON): Promise<Passkey> {
    let userId: string | null | undefined;
    const expectedChallenge = async (challenge: string) => {
      userId = (await this.steps.spend('new-challenge', challenge))?.userId;
      return Boolean(userId);
    };
    const checked = await verifyRegistrationResponse({
      response,
      expectedChallenge,
      supportedAlgorithmIDs,
      ...this.expected,
    }).catch(() => null);
    if (!checked?.verified || !userId) throw refused();

    const passkey = {
      id: randomUUID(),
      createdAt: this.clock.now().toISOString(),
      lastUsedAt: null,
    };
    await this.passkeys.add(this.database, userId, passkey, checked.registrationInfo.credential);
    return passkey;
  }

  async beginSignIn() {
    const options = await generateAuthenticationOptions({
      rpID: this.rpID,
      userVerification: 'required',
    });
    await this.steps.remember('challenge', options.challenge, null);
    return options;
  }

  /** The code travels in a link that another app could catch, so it needs the PKCE verifier too. */
  async codeFor(
    response: AuthenticationResponseJSON,
    codeChallenge: string,
  ): Promise<{ code: string }> {
    const isWellFormed = typeof response.id === 'string' && /^[\w-]+$/.test(response.id);
    const credential =
      isWellFormed && (await this.passkeys.findCredential(this.database, response.id));
    if (!credential) throw refused();

    const expectedChallenge = async (challenge: string) =>
      Boolean(await this.steps.spend('challenge', challenge));
    const checked = await verifyAuthenticationResponse({
      response,
      credential,
      expectedChallenge,
      ...this.expected,
    }).catch(() => null);
    if (!checked?.verified) throw refused();
    await this.passkeys.noteUse(
      this.database,
      credential.id,
      checked.authenticationInfo.newCounter,
      this.clock.now(),
    );

    const code = this.secrets.random();
    await this.steps.remember('code', `${code} ${codeChallenge}`, credential.userId);
    return { code };
  }

  async tradeCode({ code, codeVerifier }: PasskeyCode): Promise<Required<Tokens>> {
    const codeChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
    const holder = await this.steps.spend('code', `${code} ${codeChallenge}`);
    if (!holder?.userId) throw refused();
    return this.tokens.signIn(holder.userId);
  }
}
