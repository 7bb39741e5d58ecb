import type { Context } from '../context';
import { sign } from '../secrets';

export const linkKinds = {
  invitation: { screen: '/invitation', hours: 14 * 24 },
  reset: { screen: '/reset-password', hours: 2 },
};

export type LinkPurpose = keyof typeof linkKinds;

/** Derived from the id, so that a job can mail a link that is in neither its table nor the queue. */
export function linkToken({ secrets }: Context, linkId: string): string {
  return sign(secrets.passwordLinks, linkId);
}

export function linkPath(context: Context, link: { id: string; purpose: LinkPurpose }): string {
  return `${linkKinds[link.purpose].screen}?token=${linkToken(context, link.id)}`;
}
