import { mapRoutes } from '@leads/contract/map/routes';
import type { Context } from '../context';
import type { Handle } from '../http/handle';
import { findMarkers } from './markers';

export function serveMap(handle: Handle, context: Context): void {
  handle(mapRoutes.markers, async ({ user, body }) => ({
    markers: await findMarkers(context, user.teamId, body),
  }));
  handle(mapRoutes.settings, async () => context.settings.map);
}
