import { z } from 'zod';
import { id, instant, text } from '../api/fields';
import { route } from '../api/route';
import { notification } from './message';

export const pushService = z.enum(['local', 'expo']);
export type PushService = z.infer<typeof pushService>;

const sentNotification = notification.extend({ id, sentAt: instant });
export type SentNotification = z.infer<typeof sentNotification>;

const sentNotifications = z.object({ items: z.array(sentNotification) });

export const notificationRoutes = {
  services: route({
    method: 'GET',
    path: '/push/services',
    summary: 'The push services that this server sends through',
    reply: z.object({ services: z.array(pushService) }),
  }),
  register: route({
    method: 'PUT',
    path: '/push/device',
    summary: "Send this sign-in's pushes to a token: Expo's, or for `local` any random text",
    body: z.object({ service: pushService, token: text(300).min(16) }),
  }),
  collect: route({
    method: 'POST',
    path: '/push/collect',
    summary: "Take the local pushes that wait for this sign-in's device. Each is handed out once.",
    reply: sentNotifications,
  }),
  log: route({
    method: 'GET',
    path: '/notifications',
    summary: 'The last 50 notifications sent to the user, newest first',
    reply: sentNotifications,
  }),
};
