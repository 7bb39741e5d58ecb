import { once } from 'node:events';
import { createServer } from 'node:http';
import { createProxyServer } from 'http-proxy';
import { config } from './package.json';

export type Relay = Awaited<ReturnType<typeof startRelay>>;

const fresh = () => ({ isCut: false, blocksSockets: false, requests: [], pushes: [] });

/** Stands at the address that the app was built with, where it can watch and cut its traffic. */
export async function startRelay(target: string) {
  const state = fresh();
  const connections = new Set<{ destroy(): void }>();
  const proxy = createProxyServer({ target })
    .on('error', (_error, _request, response) => response.destroy())
    .on('proxyRes', (reply, request) => {
      if (!request.url.includes('/push/collect') || reply.statusCode !== 200) return;
      const chunks = [];
      reply.on('data', (chunk) => chunks.push(chunk));
      reply.on('end', () => state.pushes.push(...JSON.parse(`${Buffer.concat(chunks)}`).items));
    });

  const server = createServer((request, response) => {
    state.requests.push(request.url.split('?')[0]);
    delete request.headers['accept-encoding'];
    if (state.isCut) response.destroy();
    else proxy.web(request, response);
  })
    .on('upgrade', (request, socket, head) => {
      if (state.isCut || state.blocksSockets) socket.destroy();
      else proxy.ws(request, socket, head);
    })
    .on('connection', (connection) => connections.add(connection));
  await once(server.listen(config.relayPort, '127.0.0.1'), 'listening');

  function cut() {
    state.isCut = true;
    connections.forEach((connection) => connection.destroy());
  }

  return {
    state,
    cut,
    reset: (changes) => Object.assign(state, fresh(), changes),
    stop() {
      cut();
      server.close();
    },
  };
}
