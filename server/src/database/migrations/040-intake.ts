export const intake = `
create table imports (
  id identifier primary key,
  request jsonb not null,
  source identifier,
  is_silent boolean not null,
  cursor integer not null default 0,
  progress double precision not null default 0,
  tally jsonb not null,
  failure text,
  started_at timestamptz(3) not null,
  finished_at timestamptz(3)
);
create index on imports (source);
create index on imports (started_at) where finished_at is null;

-- The ids that an unfinished import has met: a file can hold more of them than memory can.
-- A key starts with its import's id. Given a column for that, the planner looks up nothing else.
create table import_keys (
  key identifier primary key,
  row integer not null,
  fingerprint text not null
);

create table import_problems (
  id bigint generated always as identity,
  import_id identifier not null references imports,
  is_rejection boolean not null,
  problem jsonb not null,
  primary key (import_id, id)
);

-- The box around every published point on a street.
create table streets (
  region text collate "C" not null,
  town_key text collate "C" not null,
  key text collate "C" not null,
  south double precision not null,
  north double precision not null,
  west double precision not null,
  east double precision not null,
  primary key (region, town_key, key)
);

alter table updates add import_id identifier references imports;
`;
