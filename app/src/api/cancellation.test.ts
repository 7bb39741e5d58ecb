import { getEventListeners } from 'node:events';
import { cancellable } from './cancellation';

test('however work ends, it leaves no listener on a signal that outlives it', async () => {
  const [session, caller] = [new AbortController(), new AbortController()];
  const listeners = () => getEventListeners(session.signal, 'abort');
  const all = Promise.allSettled([
    cancellable([session.signal], async () => 'done'),
    cancellable([session.signal], () => Promise.reject(new Error('failed'))),
    cancellable([session.signal, caller.signal], () => new Promise(() => undefined)),
  ]);
  expect(listeners()).toHaveLength(3);

  caller.abort();
  await all;

  expect(listeners()).toEqual([]);
});
