import { account, type Account } from '@leads/contract/accounts/account';
import { z } from 'zod';
import { accountSlot } from '../platform/account-slot';

const rememberedAccount = z.object({
  user: account,
  /** When the server last confirmed the subscription. */
  checkedAt: z.number(),
});

/**
 * This record, not the refresh token, says who is signed in. A token can outlive both an uninstall
 * and a sign-out made without a network.
 */
export async function recallAccount(): Promise<z.infer<typeof rememberedAccount> | undefined> {
  try {
    return rememberedAccount.parse(JSON.parse((await accountSlot.read()) ?? ''));
  } catch {
    return undefined;
  }
}

export async function rememberAccount(user: Account): Promise<void> {
  // On a full disk the sign-in still works, until the app closes.
  await accountSlot.write(JSON.stringify({ user, checkedAt: Date.now() })).catch(() => undefined);
}
