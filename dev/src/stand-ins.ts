import { Mailer, SmsSender, type Mail, type Sms } from '@dohani/server';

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

/** Records each message in place of sending it. */
export class StandInSmsSender extends SmsSender {
  readonly sent: Sms[] = [];
  onSms?: (sms: Sms) => void;

  send(sms: Sms): Promise<void> {
    this.sent.push(sms);
    this.onSms?.(sms);
    return Promise.resolve();
  }
}
