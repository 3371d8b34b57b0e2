export interface Sms {
  /** Ten digits. */
  phone: string;
  text: string;
}

export abstract class SmsSender {
  /** Resolves once the gateway has taken the message. A timeout rejects with a `TimeoutError`. */
  abstract send(sms: Sms): Promise<void>;
}

/** `gatewayUrl` is Kannel's `sendsms` address, with its username and password in the query. */
export function kannelSender(gatewayUrl: string, timeoutMs = 10_000): SmsSender {
  return {
    async send({ phone, text }) {
      const url = new URL(gatewayUrl);
      // Coding 2 is UCS-2, which carries Hindi and the rupee sign.
      const parameters = { to: `+91${phone}`, text, coding: '2', charset: 'UTF-8' };
      for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);

      const reply = await fetch(url, { signal: AbortSignal.timeout(timeoutMs), redirect: 'error' });
      await reply.body?.cancel();
      if (!reply.ok) throw new Error(`The SMS gateway answered ${reply.status}.`);
    },
  };
}
