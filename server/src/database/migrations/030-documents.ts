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
  created_at timestamptz(3) not null
);
create index on documents (project_id);

create table document_pages (
  document_id identifier not null references documents on delete cascade,
  page integer not null,
  text text not null,
  boxes bytea not null,
  primary key (document_id, page)
);

create table document_passages (
  project_id identifier not null,
  document_id identifier not null references documents on delete cascade,
  page integer not null,
  part integer not null,
  search tsvector not null,
  primary key (document_id, page, part)
);
-- The index has no positions, so a phrase is checked against each row: keep vectors in the row.
alter table document_passages alter search set storage main, set (toast_tuple_target = 8160);
create index on document_passages using gin (project_id, search);
`;
