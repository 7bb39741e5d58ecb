import { standingRoutes } from '@leads/contract/standing/routes';
import type { Context } from '../context';
import { lockProject } from '../documents/turn';
import type { Handle } from '../http/handle';
import { found } from '../refusal';
import { publishToTeams } from '../sync/publish';
import { projectStanding } from './examine';
import { rewriteForTeams } from './rewrite';

export function serveStanding(handle: Handle, context: Context): void {
  handle(standingRoutes.ofProject, ({ user, params }) =>
    projectStanding(context.db, user.teamId, params.id),
  );

  handle(standingRoutes.correct, ({ user, params: { id: projectId }, body }) =>
    context.transaction(async (tx) => {
      const { db } = tx;
      const { brandId, standing } = body;
      const section = body.section?.replace(/\s/g, '') ?? null;
      await lockProject(db, projectId);
      const { items } = await projectStanding(db, user.teamId, projectId);
      const ofBrand = items.filter((item) => item.brandId === brandId);
      found(ofBrand[0], 'brand');

      await db
        .deleteFrom('corrections')
        .where((eb) => eb.and({ projectId, brandId, section }))
        .execute();
      if (standing) {
        found(
          ofBrand.find((item) => item.section === section),
          'section for this brand',
        );
        const createdAt = context.clock.now();
        await db
          .insertInto('corrections')
          .values({ projectId, brandId, section, standing, userId: user.id, createdAt })
          .execute();
      }
      await rewriteForTeams(tx, projectId, [user.teamId]);
      await publishToTeams(db, 'brands', [user.teamId]);
    }),
  );
}
