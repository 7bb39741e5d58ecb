import { once } from 'node:events';
import { SYNC_PATH } from '@leads/contract/sync/messages';
import { WebSocket } from 'ws';
import { until } from './until';

/** `heard` lists topics, and "ready", which tells a client to fetch everything again. */
export async function openSocket({ url }, { accessToken }) {
  const socket = new WebSocket(url.replace('http', 'ws') + SYNC_PATH);
  const heard = [];
  socket.on('error', () => undefined);
  socket.on('message', (data) => {
    const { type, topic } = JSON.parse(data);
    heard.push(topic ?? type);
  });
  await once(socket, 'open');
  socket.send(JSON.stringify({ accessToken }));
  await until(() => heard.includes('ready'));
  heard.length = 0;
  return { socket, heard };
}
