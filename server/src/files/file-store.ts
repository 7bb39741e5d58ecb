import type { Readable } from 'node:stream';
import type { StoredFile } from '@leads/contract/files/operator-routes';

/** `end` is inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end?: number;
}

/** Files by the SHA-256 of their content. They never change. */
export interface FileStore {
  /** Resolves once the file would survive a power cut. */
  put(content: AsyncIterable<Uint8Array>): Promise<StoredFile>;
  find(hash: string): Promise<StoredFile | undefined>;
  read(hash: string, range?: ByteRange): Promise<Readable>;
  /** For readers that need to seek. The path is good only until `use` settles. */
  withLocalPath<T>(hash: string, use: (path: string) => Promise<T>): Promise<T>;
  list(): AsyncIterable<StoredFile>;
  /** Does nothing if there is no such file. */
  remove(hash: string): Promise<void>;
}
