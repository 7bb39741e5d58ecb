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
  page_count integer,
  state text not null check (state in ('queued', 'ready', 'partly_readable', 'failed')),
  failure text,
  unreadable_pages integer[] not null default '{}',
  created_at timestamptz(3) not null
);
create index on documents (project_id);
`;
