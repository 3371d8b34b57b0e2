import { once } from 'node:events';
import { createServer } from 'node:http';

export const REFUSED_PHONE = '9000000403';
export const SILENT_PHONE = '9000000408';

/** A listener on loopback that answers as Kannel's sendsms does. */
export async function openSmsGateway() {
  const received = [];
  const listener = createServer((request, response) => {
    const query = Object.fromEntries(new URL(request.url, 'http://localhost').searchParams);
    received.push(query);
    if (query.to.endsWith(REFUSED_PHONE))
      response.writeHead(403).end('Authorization failed for sendsms');
    else if (!query.to.endsWith(SILENT_PHONE))
      response.writeHead(202).end('0: Accepted for delivery');
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${listener.address().port}/cgi-bin/sendsms?username=dairy&password=secret`,
    messagesTo: (phone) => received.filter((message) => message.to === `+91${phone}`),
    close: () => listener.close().closeAllConnections(),
  };
}
