import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { text } from 'node:stream/consumers';
import type { ImportRequest } from '@leads/contract/intake/operator-routes';
import { distPath } from '../../dist-path';
import { Refusal } from '../../refusal';
import { readText } from '../reading/text';

export async function readMappingFile(nameOrPath: string): Promise<ImportRequest['mapping']> {
  const shipped = (await readdir(distPath('mappings'))).map((file) => parse(file).name);
  const path = shipped.includes(nameOrPath) ? distPath(`mappings/${nameOrPath}.yaml`) : nameOrPath;
  try {
    return { name: parse(path).name, yaml: await text(readText({ path })) };
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new Refusal(
      'not_found',
      `The mapping ${nameOrPath} is neither a file nor one of ${shipped.join(', ')}`,
    );
  }
}
