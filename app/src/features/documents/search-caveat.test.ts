import { searchCaveat } from './search-caveat';

const ready = { state: 'ready', indexed: true, failure: null, unreadablePages: [] };

test.each([
  [{}, undefined],
  [{ state: 'queued', indexed: false }, 'Search not ready for this document'],
  [
    { state: 'failed', indexed: false, failure: 'It is locked.' },
    'Cannot be searched. It is locked.',
  ],
  [{ unreadablePages: [4] }, 'Page 4 cannot be searched in full'],
  [{ unreadablePages: [1, 2, 3, 7] }, 'Pages 1–3, 7 cannot be searched in full'],
  [
    { unreadablePages: [1, 3, 5, 7, 9, 11, 12, 20, 21] },
    'Pages 1, 3, 5, 7, 9, 11–12 and 2 more cannot be searched in full',
  ],
  [{ unreadablePages: [4], awaitsOcr: true }, 'Page 4 cannot be searched yet: reading the scan'],
])('a document with %j is described as %j', (differences, caveat) => {
  expect(searchCaveat({ ...ready, ...differences })).toBe(caveat);
});
