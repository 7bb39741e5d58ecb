import type { ImportReport, Uploads } from '@leads/contract/intake/operator-routes';
import type { StoredFile } from '@leads/contract/files/operator-routes';
import { tradeLabels } from '@leads/contract/catalogue/vocabulary';
import { fold } from '@leads/contract/text/tokens';
import { isProvince } from '@leads/places/regions';
import { companySearchVector, projectSearchVector } from '../catalogue/search-text';
import type { Transaction } from '../context';
import { attachDocument } from '../documents/attach';
import { found, Refusal } from '../refusal';
import { noteComingChanges } from '../saved-searches/changes';
import { recordUpdates, type NewUpdate } from '../updates/record';
import { isSame, locate, overlay } from './merge';
import type { RecordOf, TableName } from './records';
import { describeChanges } from './updates';

/** One record's turn. A writer refuses before it writes, so the batch can go on. */
export interface Turn {
  tx: Transaction;
  importId: string;
  now: Date;
  row: number;
  report: ImportReport;
  /** By `fileUrl`. */
  files: Map<string, StoredFile | Extract<Uploads[string], { failure: string }>>;
  warn(message: string): void;
}

function announce(turn: Turn, updates: Omit<NewUpdate, 'createdAt'>[]): Promise<void> {
  const { tx, importId, now } = turn;
  return recordUpdates(
    tx,
    updates.map((update) => ({ ...update, importId, createdAt: now })),
  );
}

async function companies(
  { tx: { db }, importId, now, warn }: Turn,
  record: RecordOf<'companies'>,
): Promise<void> {
  const { id, name } = record;
  const known = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const row = {
    ...(known ?? { type: 'other' as const, specifiedProducts: null }),
    ...overlay<Partial<NonNullable<typeof known>>>({}, record, [
      'type',
      'website',
      'phone',
      'preferredBuildingTypes',
      'specifiedProducts',
      'avgProjectValue',
      'avgProjectCurrency',
    ]),
    ...locate(record, known, warn),
    id,
    name,
    matchKey: fold(name),
  };
  if (known && isSame(known, row)) return;
  if (!known) await noteComingChanges(db, { targetType: 'company', ids: [id], importId });
  const values = { ...row, search: companySearchVector(row), updatedAt: now };
  await db
    .insertInto('companies')
    .values({ createdAt: now, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

async function contacts({ tx: { db } }: Turn, record: RecordOf<'contacts'>): Promise<void> {
  const { id, companyId, name, phone, email } = record;
  const company = db.selectFrom('companies').select('id').where('id', '=', companyId);
  found(await company.executeTakeFirst(), `company: ${companyId}`);
  const values = { companyId, name, phone, email, title: record.title ?? undefined };
  await db
    .insertInto('contacts')
    .values({ ...values, id, title: values.title ?? '' })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
}

async function projects(turn: Turn, record: RecordOf<'projects'>): Promise<void> {
  const {
    tx: { db },
    importId,
    now,
    report,
    warn,
  } = turn;
  const { id, title, stage } = record;
  const known = await db
    .selectFrom('projects')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const placed = locate(record, known, warn);
  const currency = placed.region && isProvince(placed.region) ? 'CAD' : 'USD';
  const blank = {
    valueMin: null,
    valueMax: null,
    currency,
    buildingType: null,
    bidDate: null,
    bidTime: null,
  };
  const row = {
    ...overlay(known ?? blank, record, Object.keys(blank) as (keyof typeof blank)[]),
    ...placed,
    id,
    title,
    stage,
    description: record.description ?? known?.description ?? '',
  };
  const outcome = !known ? 'created' : isSame(known, row) ? 'unchanged' : 'updated';
  report.projects[outcome] += 1;
  if (outcome === 'unchanged') return;

  await noteComingChanges(db, { targetType: 'project', ids: [id], importId });
  const values = { ...row, search: projectSearchVector(row), updatedAt: now };
  await db
    .insertInto('projects')
    .values({ createdAt: now, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
  const about = { targetType: 'project' as const, targetId: id, projectId: id };
  if (known)
    await announce(
      turn,
      describeChanges(known, row).map((change) => ({ ...about, ...change })),
    );
}

async function participations(turn: Turn, record: RecordOf<'participations'>): Promise<void> {
  const { db } = turn.tx;
  const { projectId, companyId, role, contactId } = record;
  const project = await db
    .selectFrom('projects')
    .select('title')
    .where('id', '=', projectId)
    .executeTakeFirst();
  const company = await db
    .selectFrom('companies')
    .select('name')
    .where('id', '=', companyId)
    .executeTakeFirst();
  const { title } = found(project, `project: ${projectId}`);
  const { name } = found(company, `company: ${companyId}`);
  if (contactId != null) {
    const contact = db.selectFrom('contacts').select('id').where('id', '=', contactId);
    found(await contact.executeTakeFirst(), `contact: ${contactId}`);
  }

  const roles = await db
    .selectFrom('participations')
    .selectAll()
    .where((row) => row.and({ projectId, companyId }))
    .execute();
  const known = roles.find((row) => row.role === role);
  const blank = { projectId, companyId, role, contactId: null, interestedSince: null };
  const row = overlay(known ?? blank, record, ['contactId', 'interestedSince']);
  if (known && isSame(known, row)) return;
  await db
    .insertInto('participations')
    .values(row)
    .onConflict((conflict) => conflict.columns(['projectId', 'companyId', 'role']).doUpdateSet(row))
    .execute();
  await db
    .updateTable('projects')
    .set({ updatedAt: turn.now })
    .where('id', '=', projectId)
    .execute();

  if (!known && role === 'bidder') {
    const summary = `New bidder: ${name}`;
    await announce(turn, [
      { targetType: 'project', targetId: projectId, projectId, kind: 'new_bidder', summary },
    ]);
  }
  if (roles.length === 0) {
    const summary = `${tradeLabels[role]} on ${title}`;
    await announce(turn, [
      {
        targetType: 'company',
        targetId: companyId,
        projectId,
        kind: 'new_project_for_company',
        summary,
      },
    ]);
  }
}

async function documents(turn: Turn, record: RecordOf<'documents'>): Promise<void> {
  const { id, projectId, type, title, issuedAt, fileUrl } = record;
  const file = found(turn.files.get(fileUrl), `uploaded file: ${fileUrl}`);
  if ('failure' in file) throw new Refusal('invalid', `${fileUrl}: ${file.failure}`);
  const document = { id, projectId, type, title, issuedAt, ...file };
  const attached = await attachDocument(turn.tx, document, {
    now: turn.now,
    importId: turn.importId,
  });
  turn.report.documents.push({ id: attached.id, row: turn.row });
}

export const writers: {
  [Table in TableName]: (turn: Turn, record: RecordOf<Table>) => Promise<void>;
} = { companies, contacts, projects, participations, documents };
