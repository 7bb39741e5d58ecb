import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createProxyServer } from 'http-proxy-3';

async function makeCertificate() {
  const cwd = await mkdtemp(join(tmpdir(), 'leads-tls-'));
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -keyout key -out cert';
  const names = '-subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1';
  await promisify(execFile)('openssl', `${request} ${names}`.split(' '), { cwd });
  const [key, cert] = await Promise.all(['key', 'cert'].map((name) => readFile(join(cwd, name))));
  await rm(cwd, { recursive: true });
  return { key, cert };
}

/** Ends TLS, and gives each request and each socket to the next of `targets` in turn. */
export async function startProxy(targets: string[]) {
  const certificate = await makeCertificate();
  const proxy = createProxyServer({ xfwd: true }).on('error', (_error, _request, client) =>
    client.destroy(),
  );
  let turn = 0;
  const next = () => ({ target: targets[(turn += 1) % targets.length] });
  const sockets = new Set();

  const server = createServer(certificate, (request, response) =>
    proxy.web(request, response, next()),
  )
    .on('upgrade', (request, socket, head) => proxy.ws(request, socket, head, next()))
    .on('connection', (socket) => sockets.add(socket))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `https://127.0.0.1:${server.address().port}`,
    certificate: certificate.cert,
    stop() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
