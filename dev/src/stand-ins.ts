import { Mailer, type Mail } from '@dohani/server';

/** Keeps each sign-in code in place of mailing it. */
export class StandInMailer extends Mailer {
  private readonly codes = new Map<string, string>();
  onCode?: (email: string, code: string) => void;

  send({ to, text }: Mail): Promise<void> {
    const code = /\d{6}/.exec(text)?.[0] ?? '';
    this.codes.set(to, code);
    this.onCode?.(to, code);
    return Promise.resolve();
  }

  codeFor(email: string): string {
    return this.codes.get(email) ?? '';
  }
}
