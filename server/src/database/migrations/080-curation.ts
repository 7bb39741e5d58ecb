export const curation = `
-- An id that is no longer in the catalogue: merged into a survivor, or else withdrawn or erased.
create table retirements (
  id identifier not null,
  kind text not null check (kind in ('project', 'company', 'document', 'contact')),
  name text not null,
  survivor_id identifier,
  project_id identifier,
  hash text,
  retired_at timestamptz(3) not null,
  primary key (id, kind)
);
create index on retirements (project_id) where project_id is not null;

create table merged_records (
  id identifier not null,
  kind target_type not null,
  last_said jsonb not null,
  primary key (id, kind)
);

create table unused_files (
  hash identifier primary key,
  noticed_at timestamptz(3) not null,
  is_going boolean not null
);
create index on documents (hash);
create index on notification_log (sent_at);
`;
