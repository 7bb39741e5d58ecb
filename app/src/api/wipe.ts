import { notifier } from '../platform/notifier';
import { wipeSavedFiles } from '../platform/save-file';
import { wipeCachedDocuments } from './offline/shelf';
import { wipeSavedQueries } from './query-cache';

async function wipeNotifications(exceptUserId?: string): Promise<void> {
  if (!exceptUserId) await notifier.dismissAll();
}

/** Whatever keeps a user's content on the device lists here how to remove it. */
const wipers: ((exceptUserId?: string) => Promise<void>)[] = [
  wipeSavedQueries,
  wipeCachedDocuments,
  wipeSavedFiles,
  wipeNotifications,
];

/**
 * Removes the saved content of everyone but the user who may read now. It runs at every launch as
 * well as at every change of user, so a wipe that failed or was cut short gets finished.
 *
 * Unsent notes are not wiped. They exist nowhere else, and wait under their writer's id.
 */
export async function wipeSavedContent(exceptUserId?: string): Promise<void> {
  await Promise.allSettled(wipers.map((wipe) => wipe(exceptUserId)));
}
