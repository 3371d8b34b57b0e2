import type { Tokens } from '@dohani/domain';

export interface TokenVault {
  /** Null when nobody is signed in. */
  read(): Promise<Tokens | null>;
  write(tokens: Tokens | null): Promise<void>;
}
