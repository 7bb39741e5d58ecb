import { once } from 'node:events';
import { SYNC_PATH } from '@leads/contract/sync/messages';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export async function open(server, greeting) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SYNC_PATH);
  onTestFinished(() => socket.terminate());
  const heard = [];
  socket.on('message', (data) => {
    const { type, topic } = JSON.parse(data);
    if (type !== 'heartbeat') heard.push(topic ?? type);
  });
  const closed = once(socket, 'close').then(([code]) => code);
  await once(socket, 'open');
  socket.send(greeting);
  return { heard, closed };
}

export async function connect(server, user) {
  const client = await open(server, JSON.stringify({ accessToken: await user.accessToken() }));
  await expect.poll(() => client.heard).toEqual(['ready']);
  client.heard.length = 0;
  return client;
}
