import { noteRoutes } from '@leads/contract/notes/routes';
import { ApiError, localError } from '../../errors';
import { createNoteQueue } from '../queue';
import { deliver, editOf, withUnsent } from '../writes';

export function memoryStore() {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key),
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** The real queue and the real server, with a radio and a clock that a test can spoil. */
export function createDevice(user, store = memoryStore()) {
  const device = {
    store,
    queue: undefined,
    stop: () => undefined,
    saved: [],
    /** `late` requests time out, and wait in `stragglers` to reach the server after all. */
    radio: 'online' as 'online' | 'offline' | 'deaf' | 'late',
    stragglers: [],
    clockErrorMs: 0,
    now: () => new Date(Date.now() + device.clockErrorMs),
    shown: () => withUnsent(device.saved, device.queue.unsent()),
    texts: () => textsOf(device.shown()),

    async call(route, options) {
      const send = () =>
        user.call(route, options).catch(({ message }) => {
          const refusal = JSON.parse(message.slice(message.indexOf('{')));
          throw new ApiError(refusal.code, refusal.message);
        });
      if (device.radio === 'online') return send();
      if (device.radio === 'deaf') await send();
      if (device.radio === 'late') device.stragglers.push(send);
      throw localError(device.radio === 'offline' ? 'unreachable' : 'timeout');
    },

    async refresh() {
      device.saved = (await device.call(noteRoutes.list, {})).items;
    },

    async restart() {
      device.stop();
      device.queue = createNoteQueue({
        userId: user.id,
        store,
        deliver: (write) => deliver(device, write),
        refresh: device.refresh,
        onStored: () => undefined,
      });
      device.stop = device.queue.start();
      await device.queue.flush();
    },

    async write(base, body) {
      await device.queue.add(editOf(base, body, device.now()));
      await device.queue.flush();
    },

    async reconnect() {
      device.radio = 'online';
      await device.queue.flush();
      await device.refresh();
    },
  };
  return device;
}

export function textsOf(notes) {
  return notes.flatMap(({ body, lostTexts }) => [body ?? [], lostTexts.map((l) => l.body)].flat());
}
