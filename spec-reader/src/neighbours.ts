/** A whole list, or one that is still arriving. */
export type Sequence<T> = Iterable<T> | AsyncIterable<T>;

export interface Neighbourhood<T> {
  item: T;
  before: T[];
  after: T[];
}

/** Each item with up to `reach` on either side, as soon as those after it have come. */
export async function* withNeighbours<T>(
  items: Sequence<T>,
  reach: number,
): AsyncGenerator<Neighbourhood<T>> {
  let before: T[] = [];
  const waiting: T[] = [];

  function* release(leaving: number): Generator<Neighbourhood<T>> {
    while (waiting.length > leaving) {
      const item = waiting.shift() as T;
      yield { item, before, after: [...waiting] };
      before = [...before, item].slice(-reach);
    }
  }

  for await (const item of items) {
    waiting.push(item);
    yield* release(reach);
  }
  yield* release(0);
}
