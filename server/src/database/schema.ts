import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { BrandTables } from '../brands/tables';
import type { CatalogueTables } from '../catalogue/tables';
import type { CurationTables } from '../curation/tables';
import type { DocumentTables } from '../documents/tables';
import type { FollowTables } from '../follows/tables';
import type { IntakeTables } from '../intake/tables';
import type { NoteTables } from '../notes/tables';
import type { NotificationTables } from '../notifications/tables';
import type { ReadingTables } from '../reading/tables';
import type { SavedSearchTables } from '../saved-searches/tables';
import type { ShareTables } from '../shares/tables';
import type { SingleSignOnTables } from '../single-sign-on/tables';
import type { StandingTables } from '../standing/tables';
import type { UpdateTables } from '../updates/tables';
import type { UpkeepTables } from '../upkeep/tables';

export interface Tables
  extends
    AccountTables,
    BrandTables,
    CatalogueTables,
    CurationTables,
    DocumentTables,
    FollowTables,
    IntakeTables,
    NoteTables,
    NotificationTables,
    ReadingTables,
    SavedSearchTables,
    ShareTables,
    SingleSignOnTables,
    StandingTables,
    UpdateTables,
    UpkeepTables {
  secrets: { name: string; value: string };
}

export type Db = Kysely<Tables>;
