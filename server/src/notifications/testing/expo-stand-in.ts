import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';

const failure = (error) => ({ status: 'error', message: error, details: { error } });

/** Expo's push service as it is documented. It shows how we handle answers, not that Expo gives them. */
export async function startExpoStandIn() {
  const expo = {
    /** Each request's messages. */
    requests: [],
    /** Errors by token. */
    ticketErrors: {},
    receiptErrors: {},
    /** The tokens that belong to another Expo project than the app's. */
    foreignTokens: [],
    /** Statuses for the next requests; 0 drops the connection, and 'silence' never answers. */
    outages: [],
    messagesTo: (token) => expo.requests.flat().filter(({ to }) => to === token),
    /** The next request is taken, and its answer kept back until `release`. */
    holdNext() {
      const hold = {};
      const arrived = new Promise((resolve) => (hold.arrive = resolve));
      let release;
      hold.released = new Promise((resolve) => (release = resolve));
      holds.push(hold);
      return { arrived, release };
    },
  };
  const holds = [];
  const tokensByTicket = new Map();

  function send(messages) {
    if (messages.length > 100) return { errors: [{ code: 'PUSH_TOO_MANY_NOTIFICATIONS' }] };
    const details = {};
    for (const { to } of messages) {
      (details[expo.foreignTokens.includes(to) ? '@other/app' : '@own/app'] ??= []).push(to);
    }
    if (Object.keys(details).length > 1) {
      return { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', details }] };
    }
    expo.requests.push(messages);
    const data = messages.map((message) => {
      if (Buffer.byteLength(JSON.stringify(message)) > 4096) return failure('MessageTooBig');
      if (expo.ticketErrors[message.to]) return failure(expo.ticketErrors[message.to]);
      const id = crypto.randomUUID();
      tokensByTicket.set(id, message.to);
      return { status: 'ok', id };
    });
    return { data };
  }

  function receipts({ ids }) {
    if (ids.length > 1000) return { errors: [{ code: 'PUSH_TOO_MANY_RECEIPTS' }] };
    const receipt = (error) => (error ? failure(error) : { status: 'ok' });
    return {
      data: Object.fromEntries(
        ids.map((id) => [id, receipt(expo.receiptErrors[tokensByTicket.get(id)])]),
      ),
    };
  }

  const server = createServer(async (request, response) => {
    const body = await json(
      request.headers['content-encoding'] === 'gzip' ? request.pipe(createGunzip()) : request,
    );
    const outage = expo.outages.shift();
    if (outage === 0) return request.socket.destroy();
    if (outage === 'silence') return;
    const reply = outage
      ? { errors: [{ code: 'OUTAGE' }] }
      : request.url.includes('getReceipts')
        ? receipts(body)
        : send(body);
    const hold = holds.shift();
    hold?.arrive();
    await hold?.released;
    response.writeHead(outage ?? (reply.errors ? 400 : 200), {
      'content-type': 'application/json',
    });
    response.end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(expo, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => void server.close().closeAllConnections(),
  });
}
