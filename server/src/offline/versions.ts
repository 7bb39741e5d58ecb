import type { Account } from '@leads/contract/accounts/account';
import type { VersionedTarget } from '@leads/contract/offline/routes';
import { sql } from 'kysely';
import type { Db } from '../database/schema';

/** A digest of the rows behind each bundle, which costs far less than making the bundle. */
export async function listVersions(db: Db, { id, teamId }: Account): Promise<VersionedTarget[]> {
  const ofBrands = sql`(select md5(array_agg(b order by b.id)::text) from brands b where b.team_id = ${teamId})`;

  const ofProject = sql`concat_ws('|',
    (select p::text from projects p where p.id = f.target_id),
    (select array_agg(concat(x, c.name, c.town, c.region, c.phone, k) order by x.company_id, x.role)
      from participations x
      join companies c on c.id = x.company_id
      left join contacts k on k.id = x.contact_id
      where x.project_id = f.target_id),
    (select array_agg(d order by d.id) from documents d where d.project_id = f.target_id),
    (select count(*) from updates u where u.target_type = 'project' and u.target_id = f.target_id),
    ${ofBrands},
    (select array_agg(n.summary order by n.document_id) from team_news n
      where n.project_id = f.target_id and n.team_id = ${teamId}),
    (select array_agg(r order by r.brand_id, r.section)
      from corrections r join brands b on b.id = r.brand_id
      where r.project_id = f.target_id and b.team_id = ${teamId}))`;

  const ofCompany = sql`concat_ws('|',
    (select c::text from companies c where c.id = f.target_id),
    (select array_agg(k order by k.id) from contacts k where k.company_id = f.target_id),
    (select sum(hashtext(concat(x.project_id, x.role, p.stage, p.updated_at)))
      from participations x join projects p on p.id = x.project_id
      where x.company_id = f.target_id),
    ${ofBrands},
    (select sum(hashtext(concat(s.project_id, s.section, s.is_readable, array(
        select concat(t.brand_id, t.standing) from team_standings t
        where t.project_id = s.project_id and t.team_id = s.team_id
          and t.section is not distinct from s.section order by t.brand_id))))
      from participations x join team_sections s on s.project_id = x.project_id
      where x.company_id = f.target_id and s.team_id = ${teamId}))`;

  const { rows } = await sql<VersionedTarget>`
    select target_type, target_id,
      left(md5(case target_type when 'project' then ${ofProject} else ${ofCompany} end), 12) as version
    from follows f
    where user_id = ${id}
    order by created_at desc, target_id`.execute(db);
  return rows;
}
