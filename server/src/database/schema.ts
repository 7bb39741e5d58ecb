import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { CatalogueTables } from '../catalogue/tables';
import type { DocumentTables } from '../documents/tables';
import type { FollowTables } from '../follows/tables';
import type { UpdateTables } from '../updates/tables';

export interface Tables
  extends AccountTables, CatalogueTables, DocumentTables, FollowTables, UpdateTables {
  secrets: { name: string; value: string };
}

export type Db = Kysely<Tables>;
