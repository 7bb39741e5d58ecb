import { z } from 'zod';
import { id } from '../api/fields';
import { updateKind } from '../catalogue/vocabulary';

export const notificationType = z.enum([
  ...updateKind.options,
  'requests_closing',
  'search_alert',
  'share',
]);
export type NotificationType = z.infer<typeof notificationType>;

/** What a tap opens. A `search` is a saved search; `today` has an empty id. */
export const tapTarget = z.object({
  targetType: z.enum(['project', 'company', 'search', 'today']),
  targetId: z.string(),
  shareId: id.optional(),
});
export type TapTarget = z.infer<typeof tapTarget>;

export const notification = z.object({ title: z.string(), body: z.string(), data: tapTarget });
export type Notification = z.infer<typeof notification>;
