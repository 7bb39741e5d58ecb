import { LINKED_PREFIXES } from '@leads/contract/phones/links';
import type { FastifyInstance } from 'fastify';
import { unlisted } from '../http/access';
import type { PhoneApps } from './settings';

/** A phone opens a link in the app only once the link's host has vouched for that app. */
export function serveAssociations(app: FastifyInstance, { ios, android }: PhoneApps): void {
  function serve(name: string, content: object | '' | undefined): void {
    app.get(`/.well-known/${name}`, unlisted, (_, reply) =>
      content ? reply.send(content) : reply.callNotFound(),
    );
  }

  const components = LINKED_PREFIXES.map((prefix) => ({ '/': `${prefix}*` }));
  serve(
    'apple-app-site-association',
    ios && {
      applinks: { details: [{ appIDs: [ios], components }] },
      webcredentials: { apps: [ios] },
    },
  );
  serve(
    'assetlinks.json',
    android && [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.name,
          sha256_cert_fingerprints: android.fingerprints,
        },
      },
    ],
  );
}
