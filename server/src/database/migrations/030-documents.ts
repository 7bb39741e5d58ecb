export const documents = `
create extension if not exists btree_gin;

create table documents (
  id identifier primary key,
  project_id identifier not null references projects on delete cascade,
  type text not null check (type in ('specification', 'plan', 'addendum', 'other')),
  title text not null,
  issued_at date not null,
  hash text not null,
  size_bytes bigint not null,
  revision integer not null default 1,
  page_count integer,
  state text not null check (state in ('queued', 'ready', 'partly_readable', 'failed')),
  failure text,
  unreadable_pages integer[] not null default '{}',
  awaits_ocr boolean not null default false,
  reindexing boolean not null default false,
  reader_version integer,
  addendum_number integer,
  created_at timestamptz(3) not null
);
create index on documents (project_id);

create table document_pages (
  document_id identifier not null references documents on delete cascade,
  page integer not null,
  width double precision not null,
  height double precision not null,
  text text not null,
  boxes bytea not null,
  readable boolean not null,
  source text not null check (source in ('text', 'ocr')),
  awaits_ocr boolean not null,
  primary key (document_id, page)
);

create table document_passages (
  project_id identifier not null,
  document_id identifier not null references documents on delete cascade,
  page integer not null,
  part integer not null,
  search tsvector not null,
  pairs smallint[] not null,
  primary key (document_id, page, part)
);
-- The index has no positions, so a phrase is checked against each row: keep vectors in the row.
alter table document_passages alter search set storage main, alter pairs set storage main,
  set (toast_tuple_target = 8160);
create index on document_passages using gin (project_id, search, pairs);

create table document_sections (
  project_id identifier not null,
  document_id identifier not null references documents on delete cascade,
  position integer not null,
  number text not null,
  title text not null,
  first_page integer not null,
  last_page integer not null,
  first_line integer not null,
  last_line integer not null,
  whole boolean not null,
  substitutions text not null,
  primary key (document_id, position)
);
create index on document_sections (project_id);
create index on document_sections (document_id) where position = 0;

create table document_mentions (
  project_id identifier not null,
  document_id identifier not null references documents on delete cascade,
  position integer not null,
  section text,
  page integer not null,
  manufacturer text not null,
  product text,
  article text,
  standing text not null,
  quote text not null,
  primary key (document_id, position)
);
create index on document_mentions (project_id);

create table document_deadlines (
  project_id identifier not null,
  document_id identifier not null references documents on delete cascade,
  position integer not null,
  page integer not null,
  section text,
  days integer,
  unit text not null,
  anchor text not null,
  date date,
  quote text not null,
  primary key (document_id, position)
);
create index on document_deadlines (project_id);

create table document_bid_dates (
  project_id identifier not null,
  document_id identifier not null references documents on delete cascade,
  position integer not null,
  page integer not null,
  date date not null,
  quote text not null,
  primary key (document_id, position)
);
create index on document_bid_dates (project_id);
`;
