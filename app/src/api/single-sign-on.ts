import { singleSignOnRoutes } from '@leads/contract/single-sign-on/routes';
import { z } from 'zod';
import { deviceStore } from '../platform/device-store';
import { systemBrowser } from '../platform/system-browser';
import { send } from './transport';

const KEY = 'single-sign-on';

/** Stored, since the app may be closed while the browser is in front. Useless without the code. */
const begun = z.object({ verifier: z.string(), next: z.string() });

/** Resolves to the address of the company's sign-in page. */
export async function beginSingleSignOn(email: string, next: string): Promise<string> {
  const body = { email, returnTo: systemBrowser.returnTo };
  const { url, verifier } = await send(singleSignOnRoutes.start, { body });
  await deviceStore.setItem(KEY, JSON.stringify({ verifier, next }));
  return url;
}

/** The sign-on that this device began, given once. */
export async function takeSingleSignOn(): Promise<z.infer<typeof begun> | undefined> {
  const stored = await deviceStore.getItem(KEY);
  await deviceStore.removeItem(KEY);
  return begun.safeParse(JSON.parse(stored ?? 'null')).data;
}
