import { sql } from 'kysely';
import { lockTeam } from '../accounts/seats';
import type { Context } from '../context';
import { MAX_TITLE } from '../notifications/compose';
import { found } from '../refusal';
import { publish } from '../sync/publish';
import { requireAnAdminLeft } from '../team/members';
import { curate } from './curate';
import { retire } from './retirements';

/** An operator who gave an e-mail address must not conclude that nothing is held on its owner. */
const byId = (kind: string): string => `${kind} id. Look the person up with: leads find ${kind}`;

export function eraseContact(context: Context, id: string): Promise<{ name: string }> {
  return curate(context, async ({ db }, now) => {
    const contact = db.deleteFrom('contacts').where('id', '=', id).returning('name');
    const erased = found(await contact.executeTakeFirst(), byId('contact'));
    await retire(db, { kind: 'contact', id, name: '', retiredAt: now });
    return erased;
  });
}

/** Their own rows go by the tables' cascades. Their corrections stay with the team, unsigned. */
export function eraseUser(context: Context, id: string): Promise<{ name: string }> {
  return context.transaction(async ({ db }) => {
    const user = db.selectFrom('users').select('teamId').where('id', '=', id);
    const { teamId } = found(await user.executeTakeFirst(), byId('user'));
    await lockTeam(db, teamId);
    const deleted = db.deleteFrom('users').where('id', '=', id).returningAll();
    const { email, displayName, isAdmin, hasJoined, isDeactivated } = found(
      await deleted.executeTakeFirst(),
      'user',
    );
    const teammates = await db
      .selectFrom('users')
      .select(['id', 'isDeactivated'])
      .where('teamId', '=', teamId)
      .execute();
    const wasInCharge = isAdmin && hasJoined && !isDeactivated;
    if (wasInCharge && teammates.some((one) => !one.isDeactivated)) {
      await requireAnAdminLeft(db, teamId);
    }

    // A notification of a share, alone or in a digest, names its sender, unless it was cut short.
    const line = [...`\n${displayName} shared `].slice(0, MAX_TITLE).join('');
    const teammateIds = teammates.map((teammate) => teammate.id);
    await db
      .deleteFrom('notificationLog')
      .where(sql<boolean>`user_id = any(${teammateIds})`)
      .where(sql<boolean>`strpos(concat_ws(chr(10), '', title, body), ${line}) > 0`)
      .execute();
    await publish(db, 'account', [id]);
    await publish(db, 'members', teammateIds);
    return { name: email };
  });
}
