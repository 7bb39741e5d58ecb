import { z } from 'zod';
import { instant } from '../api/fields';
import { route } from '../api/route';
import { target } from '../catalogue/target';
import { lead } from '../search/lead';

export const follow = target.extend({ createdAt: instant, target: lead });
export type Follow = z.infer<typeof follow>;

export const followRoutes = {
  list: route({
    method: 'GET',
    path: '/follows',
    summary: 'Everything the user follows, newest first',
    reply: z.object({ items: z.array(follow) }),
  }),
  follow: route({
    method: 'PUT',
    path: '/follows/{targetType}/{targetId}',
    summary: 'Follow a project or a company',
    params: target,
  }),
  unfollow: route({
    method: 'DELETE',
    path: '/follows/{targetType}/{targetId}',
    summary: 'Stop following',
    params: target,
  }),
};
