import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { NotFound, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { fileHash } from '@leads/contract/files/operator-routes';
import { withDraft } from './drafts';
import type { ByteRange, FileStore } from './file-store';
import type { S3Settings } from './settings';

function createClient({ endpoint, region, credentials, timeoutSeconds }: S3Settings): S3 {
  // Its notice about Node 20 would land among the JSON lines of the log.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  // Each download holds a connection for as long as its phone takes.
  const agent = { maxSockets: Infinity };
  return new S3({
    endpoint,
    region,
    forcePathStyle: endpoint !== undefined,
    // With these three, the SDK takes no key or address from the machine or its metadata service.
    credentials: { ...credentials },
    defaultsMode: 'standard',
    ignoreConfiguredEndpointUrls: true,
    // Not every compatible store knows the newer checksums. The signature covers what is sent.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    expectContinueHeader: false,
    maxAttempts: 3,
    requestHandler: {
      connectionTimeout: timeoutSeconds * 1000,
      socketTimeout: timeoutSeconds * 1000,
      httpAgent: agent,
      httpsAgent: agent,
    },
  });
}

/** `root` is a local folder, for files on their way to the bucket and for those being read. */
export function createS3Store(settings: S3Settings, root: string): FileStore {
  const { bucket, prefix } = settings;
  const client = createClient(settings);
  const objectOf = (hash: string) => ({ Bucket: bucket, Key: prefix + hash });
  const drafts = { root, flush: false };

  async function download(hash: string, { start, end }: ByteRange): Promise<Readable> {
    // No range of an empty file can be satisfied.
    const Range = start === 0 && end === undefined ? undefined : `bytes=${start}-${end ?? ''}`;
    return (await client.getObject({ ...objectOf(hash), Range })).Body as Readable;
  }

  /** A reader that pauses lets the connection time out, so a broken download carries on. */
  async function read(hash: string, range: ByteRange = { start: 0 }): Promise<Readable> {
    let body = await download(hash, range);
    async function* chunks(): AsyncGenerator<Buffer> {
      for (let { start } = range; ; body = await download(hash, { ...range, start })) {
        const from = start;
        try {
          for await (const chunk of body as AsyncIterable<Buffer>) {
            start += chunk.length;
            yield chunk;
          }
          return;
        } catch (error) {
          if (start === from || content.destroyed) throw error;
        }
      }
    }
    const content: Readable = Readable.from(chunks(), { objectMode: false });
    return content.once('close', () => body.destroy());
  }

  return {
    read,

    // The name is the hash, which is known only once the last byte has come.
    put: (content) =>
      withDraft(drafts, content, async (path, file) => {
        const Body = createReadStream(path);
        const upload = new Upload({ client, params: { ...objectOf(file.hash), Body } });
        await upload.done().finally(() => Body.destroy());
        return file;
      }),

    async find(hash) {
      try {
        return { hash, sizeBytes: (await client.headObject(objectOf(hash))).ContentLength ?? 0 };
      } catch (error) {
        if (error instanceof NotFound) return undefined;
        throw error;
      }
    },

    withLocalPath: async (hash, use) =>
      withDraft(drafts, await read(hash), (path, copy) => {
        if (copy.hash !== hash) throw new Error(`The stored file ${hash} is damaged`);
        return use(path);
      }),

    async *list() {
      const folder = { Bucket: bucket, Prefix: prefix, Delimiter: '/' };
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, folder)) {
        for (const { Key = '', Size = 0 } of Contents) {
          const { data: hash } = fileHash.safeParse(Key.slice(prefix.length));
          if (hash) yield { hash, sizeBytes: Size };
        }
      }
    },

    remove: async (hash) => void (await client.deleteObject(objectOf(hash))),
  };
}
