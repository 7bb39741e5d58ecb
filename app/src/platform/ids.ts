import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

/** An id for a write, so that it can be repeated. Hermes lacks the `crypto` that nanoid would use. */
export const newId: () => string = customRandom(urlAlphabet, 21, (bytes) =>
  getRandomValues(new Uint8Array(bytes)),
);
