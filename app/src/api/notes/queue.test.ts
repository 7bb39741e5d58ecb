import { noteRoutes } from '@leads/contract/notes/routes';
import '@leads/contract/testing/seed';
import fc from 'fast-check';
import { withServer } from '../../testing/server';
import { createDevice, memoryStore, textsOf } from './testing/device';
import { dismissalOf, editOf, newNote, restorationOf } from './writes';

const server = withServer();
const school = { targetType: 'project', targetId: 'school' } as const;
const HOUR_MS = 60 * 60 * 1000;
const devices = [];

beforeAll(() => server.load({ projects: [{ id: 'school', title: 'School', stage: 'design' }] }));
afterEach(() => {
  for (const device of devices.splice(0)) device.stop();
  jest.useRealTimers();
});

async function start(user, { store = memoryStore(), radio = 'online' } = {}) {
  const device = Object.assign(createDevice(user, store), { radio });
  devices.push(device);
  await device.restart();
  return device;
}

const onServer = async (user) => textsOf((await user.call(noteRoutes.list)).items);

test('a note written offline outlasts a restart and a refetch, and arrives once', async () => {
  const user = await server.addUser();
  const phone = await start(user, { radio: 'offline' });
  await phone.write(newNote(school), 'Ask about the canopy');
  await phone.restart();

  phone.radio = 'online';
  await phone.refresh();
  expect(phone.shown()).toMatchObject([{ body: 'Ask about the canopy', isPending: true }]);

  const seen = [];
  phone.queue.subscribe(() => seen.push(phone.texts()));
  await phone.queue.flush();
  expect(new Set(seen.map(String))).toEqual(new Set(['Ask about the canopy']));
  expect(phone.shown()).toMatchObject([{ isPending: false }]);
  expect(await onServer(user)).toEqual(['Ask about the canopy']);
  expect(await phone.store.getAllKeys()).toEqual([]);
});

test('any number of unsent edits of a note merge into one, which is no conflict', async () => {
  const user = await server.addUser();
  const phone = await start(user);
  await phone.write(newNote(school), 'First');
  phone.radio = 'offline';
  for (let edit = 1; edit <= 120; edit++) await phone.write(phone.shown()[0], `Edit ${edit}`);
  expect(phone.queue.unsent()).toHaveLength(1);

  await phone.reconnect();

  expect(await onServer(user)).toEqual(['Edit 120']);
});

test('an edit made while a save is in flight is not erased by its reply', async () => {
  const user = await server.addUser();
  let editMeanwhile = () => phone.queue.add(editOf(phone.shown()[0], 'Call Ana at 3', new Date()));
  const phone = await start({
    id: user.id,
    async call(route, options) {
      const reply = await user.call(route, options);
      await editMeanwhile?.();
      editMeanwhile = undefined;
      return reply;
    },
  });

  await phone.write(newNote(school), 'Call Ana');
  await phone.queue.flush();

  expect([phone.texts(), await onServer(user)]).toEqual([['Call Ana at 3'], ['Call Ana at 3']]);
});

test("two tabs that edit one note offline keep each other's text", async () => {
  const user = await server.addUser();
  const first = await start(user);
  await first.write(newNote(school), 'Original');
  const second = await start(user, { store: first.store, radio: 'offline' });
  first.radio = 'offline';
  const [base] = first.shown();

  await Promise.all([first.write(base, 'From one tab'), second.write(base, 'From the other')]);
  await Promise.all([first.reconnect(), second.reconnect()]);

  expect((await onServer(user)).sort()).toEqual(['From one tab', 'From the other']);
});

test('a write that the server refuses is kept with the reason, and holds up no other', async () => {
  const user = await server.addUser();
  const phone = await start(user);
  await phone.write(newNote({ ...school, targetId: 'withdrawn' }), 'Stranded');
  await phone.write(newNote(school), 'Fine');

  expect(await onServer(user)).toEqual(['Fine']);
  expect(phone.queue.unsent()).toMatchObject([{ body: 'Stranded', refusal: expect.any(String) }]);

  await phone.write(phone.shown()[1], null);
  expect([phone.texts(), phone.queue.unsent()]).toEqual([['Fine'], []]);
});

test('a write is tried again for as long as it fails, ever less often', async () => {
  const user = await server.addUser();
  jest.useFakeTimers();
  const phone = await start(user, { radio: 'late' });
  await phone.write(newNote(school), 'From the basement');

  await jest.advanceTimersByTimeAsync(24 * HOUR_MS);

  expect(phone.stragglers.length).toBeGreaterThan(280);
  expect(phone.stragglers.length).toBeLessThan(300);
  expect(phone.texts()).toEqual(['From the basement']);
});

test('a note that cannot be stored is refused rather than shown as saved', async () => {
  const store = { ...memoryStore(), setItem: () => Promise.reject(new Error('Disk full')) };
  const phone = await start(await server.addUser(), { store });

  await expect(phone.write(newNote(school), 'No room')).rejects.toThrow('Disk full');

  expect(phone.shown()).toEqual([]);
});

const steps = fc.array(
  fc.record({
    side: fc.nat(1),
    pick: fc.nat(5),
    action: fc.constantFrom(
      ...['create', 'edit', 'edit', 'edit', 'edit', 'open', 'saveOpened', 'delete'],
      ...['restore', 'dismiss', 'restart', 'straggle', 'setClock'],
      ...['online', 'online', 'online', 'offline', 'deaf', 'late'],
    ),
  }),
  { minLength: 25, maxLength: 60 },
);

test('two devices always converge, and lose no text that its writer did not replace', () =>
  fc.assert(
    fc.asyncProperty(steps, async (steps) => {
      const user = await server.addUser();
      const sides = [await start(user), await start(user)];
      const opened = [];
      const owed = new Set();
      let texts = 0;

      async function write(device, base) {
        const text = `Text ${++texts}`;
        owed.delete(base.body);
        owed.add(text);
        await device.write(base, text);
        expect(device.texts()).toContain(text);
      }

      await write(sides[0], newNote(school));
      await sides[1].refresh();
      for (const { side, pick, action } of steps) {
        const device = sides[side];
        const choose = (list) => list[pick % list.length];
        const note = choose(device.shown().filter(({ body }) => body !== null));
        const conflict = choose(device.shown().filter(({ lostTexts }) => lostTexts.length > 0));
        const lost = conflict && choose(conflict.lostTexts);
        const actions = {
          create: () => write(device, newNote(school)),
          edit: () => write(device, note ?? newNote(school)),
          open: () => (opened[side] = note),
          saveOpened: () => opened[side] && write(device, opened[side]),
          delete: () => note && (owed.delete(note.body), device.write(note, null)),
          restore: () => lost && device.queue.add(...restorationOf(conflict, lost, device.now())),
          dismiss: () =>
            lost && (owed.delete(lost.body), device.queue.add(dismissalOf(conflict, lost))),
          restart: () => device.restart(),
          straggle: () => device.stragglers.splice(pick, 1)[0]?.(),
          setClock: () => (device.clockErrorMs = (pick - 3) * 9 * HOUR_MS),
          online: () => device.reconnect(),
        };
        await (actions[action] ?? (() => (device.radio = action)))();
        await device.queue.flush();
      }

      for (const device of sides) await device.reconnect();
      for (const send of sides.flatMap(({ stragglers }) => stragglers.slice(-5))) await send();
      for (const device of sides) await device.refresh();

      expect(sides.flatMap(({ queue }) => queue.unsent())).toEqual([]);
      expect(sides[0].shown()).toEqual(sides[1].shown());
      expect(sides[0].texts()).toEqual(expect.arrayContaining([...owed]));
    }),
    { numRuns: Number(process.env.TEST_RUNS ?? 15) },
  ));
