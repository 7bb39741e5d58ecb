import { setTimeout } from 'node:timers/promises';

const PATIENCE_MS = 150_000;

/** Resolves to the first truthy answer. A throw counts as "not yet": the server may be down. */
export async function until(look) {
  let cause;
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await setTimeout(100)) {
    try {
      const answer = await look();
      if (answer) return answer;
    } catch (error) {
      cause = error;
    }
  }
  throw new Error(`It never came true that ${look}`, { cause });
}
