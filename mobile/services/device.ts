import type { ChartFile, Language, PasskeyCode } from '@dohani/domain';
import type { CreateAxiosDefaults } from 'axios';
import type { Api } from './api/api';
import type { TokenVault } from './api/token-vault';
import type { Sql } from './database/sql';
import type { ThermalPrinting } from './printer/printer';

export interface TextStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PickedFile extends ChartFile {
  name: string;
}

export interface Files {
  /** Null when the user picks nothing. */
  pickChart(): Promise<PickedFile | null>;
  shareCsv(name: string, text: string): Promise<void>;
}

export interface Documents {
  sharePdf(html: string, title: string): Promise<void>;
  /** Opens the system's print dialog. */
  print(html: string): Promise<void>;
}

export interface Passkeys {
  /** Null when the user gives up. */
  signIn(api: Api, language: Language): Promise<PasskeyCode | null>;
  add(api: Api, language: Language, ticket: string): Promise<void>;
}

interface Biometrics {
  isAvailable(): Promise<boolean>;
  confirm(prompt: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

/** What storing and syncing records needs from the machine. */
export interface CoreDevice {
  http: CreateAxiosDefaults & { baseURL: string };
  openSqlite(): Promise<Sql>;
  tokens: TokenVault;
  secrets: TextStore;
  preferences: TextStore;
  now(): number;
}

/** All that differs between a phone, a browser and a test. An entry point hands it to the app. */
export interface Device extends CoreDevice {
  newId(): string;
  sha256(text: string): Promise<string>;
  /** A hint that the network has come or gone. Answers the function that stops listening. */
  onNetworkChange(listener: () => void): () => void;
  files: Files;
  /** A resized picture as a data URI, or null when the user picks none. */
  pickLogo(): Promise<string | null>;
  passkeys: Passkeys;
  documents: Documents;
  /** These two are absent in a browser. */
  biometrics?: Biometrics;
  thermal?: ThermalPrinting;
}
