import { intakeOperatorRoutes } from '@leads/contract/intake/operator-routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { found } from '../refusal';
import { readBundle, refuseOversizedList } from './bundle';
import { importBundle } from './import';
import type { Turn } from './writers';

export function serveIntake(handle: Handle, context: Context): void {
  handle(intakeOperatorRoutes.import, async ({ body: { hash, uploads } }) => {
    refuseOversizedList(found(await context.files.find(hash), 'file').sizeBytes);
    const bundle = await readBundle(await context.files.read(hash));
    const files: Turn['files'] = new Map();
    for (const [fileUrl, upload] of Object.entries(uploads)) {
      const file = 'hash' in upload ? await context.files.find(upload.hash) : upload;
      if (file) files.set(fileUrl, file);
    }
    return importBundle(context, { importId: hash, bundle, files });
  });
}
