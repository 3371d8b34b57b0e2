import { isProblemCode, SERVER_TIME_HEADER, type Problem, type Tokens } from '@dohani/domain';
import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type CreateAxiosDefaults,
} from 'axios';
import { ProblemError } from '../problem-error';
import { Signal } from '../signal';
import type { TokenVault } from './token-vault';

export type ApiRequest = Pick<AxiosRequestConfig<unknown>, 'method' | 'data' | 'timeout'> & {
  url: string;
  params?: object;
  headers?: Record<string, string>;
};

const TIMEOUT_MS = 15_000;

const isUnauthorised = (error: unknown) => error instanceof ProblemError && error.status === 401;

export class Api {
  /** Whether the last request reached our server. */
  readonly reached = new Signal<boolean>();
  readonly refreshRefused = new Signal<void>();
  private readonly http: AxiosInstance;
  private tokens: Tokens | null = null;
  private refreshing: Promise<void> | null = null;
  /** Counts sign-ins, so that one user's request is never retried with the next user's token. */
  private signIns = 0;

  constructor(
    settings: CreateAxiosDefaults,
    private readonly vault: TokenVault,
    private readonly onServerTime: (time: number) => void,
  ) {
    this.http = axios.create({ timeout: TIMEOUT_MS, validateStatus: null, ...settings });
  }

  /** False when nobody is signed in, as after a restore onto another phone. */
  async restoreTokens(): Promise<boolean> {
    this.tokens = await this.vault.read();
    return this.isSignedIn;
  }

  get isSignedIn(): boolean {
    return this.tokens !== null;
  }

  async replaceTokens(tokens: Tokens | null): Promise<void> {
    this.signIns++;
    this.tokens = tokens;
    await this.vault.write(tokens);
  }

  /** Signing out must work offline, so this does not wait to hear that the token is revoked. */
  signOut(): Promise<void> {
    const data = { refreshToken: this.tokens?.refreshToken };
    this.send({ method: 'POST', url: '/auth/sign-out', data }).catch(() => undefined);
    return this.replaceTokens(null);
  }

  /** Sends a request with the access token. A 401 causes one refresh and one more try. */
  async request<Answer>(request: ApiRequest): Promise<Answer> {
    const { tokens, signIns } = this;
    try {
      if (tokens?.accessToken) return await this.sendSignedIn(request, signIns);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
    }
    if (tokens && this.tokens === tokens) {
      await (this.refreshing ??= this.refresh(tokens).finally(() => (this.refreshing = null)));
    }
    return this.sendSignedIn(request, signIns);
  }

  /** Sends a request that needs no token. */
  async send<Answer>(request: ApiRequest): Promise<Answer> {
    const reply = await this.http.request<unknown>(request).catch(() => null);
    const serverTime = Number(reply?.headers[SERVER_TIME_HEADER]);
    // A Wi-Fi login page lacks our header, and an answer that was cut off is not JSON.
    const isOurs = reply && serverTime > 0 && (typeof reply.data !== 'string' || reply.data === '');
    if (isOurs) this.onServerTime(serverTime);
    this.reached.emit(Boolean(isOurs));
    if (!isOurs) throw new ProblemError({ code: 'offline' });
    if (reply.status < 300) return reply.data as Answer;

    const { code, field, details } = reply.data as Partial<Problem>;
    throw new ProblemError(
      { code: isProblemCode(code) ? code : 'server_error', field, details },
      reply.status,
    );
  }

  private async sendSignedIn<Answer>(request: ApiRequest, signIns: number): Promise<Answer> {
    if (!this.tokens || signIns !== this.signIns) throw new ProblemError({ code: 'signed_out' });
    const authorization = `Bearer ${this.tokens.accessToken}`;
    return this.send({ ...request, headers: { ...request.headers, authorization } });
  }

  private async refresh(expired: Tokens): Promise<void> {
    try {
      const data = { refreshToken: expired.refreshToken };
      const fresh = await this.send<Tokens>({ method: 'POST', url: '/auth/refresh', data });
      // Stored before it is used: after a restart, a token two steps old would end the sign-in.
      if (this.tokens === expired) await this.vault.write(fresh);
      if (this.tokens === expired) this.tokens = fresh;
    } catch (error) {
      if (isUnauthorised(error) && this.tokens === expired) this.refreshRefused.emit();
      throw error;
    }
  }
}
