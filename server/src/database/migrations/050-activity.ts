const target = `
  target_type target_type not null,
  target_id identifier not null`;

export const activity = `
create table follows (
  user_id identifier not null references users on delete cascade,
  ${target},
  created_at timestamptz(3) not null,
  primary key (user_id, target_type, target_id)
);
create index on follows (target_type, target_id);

-- Clients make the ids of notes and searches, so an id is unique only for its user.
create table notes (
  user_id identifier not null references users on delete cascade,
  id identifier not null,
  ${target},
  body text,
  edit_id identifier not null,
  updated_at timestamptz(3) not null,
  primary key (user_id, id)
);

create table note_edits (
  user_id identifier not null,
  note_id identifier not null,
  edit_id identifier not null,
  updated_at timestamptz(3) not null,
  lost_body text,
  primary key (user_id, note_id, edit_id),
  foreign key (user_id, note_id) references notes on delete cascade
);

create table shares (
  id identifier primary key,
  from_user_id identifier not null references users on delete cascade,
  to_user_id identifier not null references users on delete cascade,
  ${target},
  message text not null,
  created_at timestamptz(3) not null,
  read_at timestamptz(3),
  check (from_user_id <> to_user_id)
);
create index on shares (to_user_id, created_at, id);
create index on shares (from_user_id, created_at, id);

create table saved_searches (
  user_id identifier not null references users on delete cascade,
  id identifier not null,
  is_recent boolean not null,
  name text not null default '',
  definition jsonb not null,
  fingerprint identifier not null,
  alerts_after_change bigint,
  new_count integer not null default 0,
  last_run_at timestamptz(3) not null,
  last_count integer not null,
  primary key (user_id, id)
);
create unique index on saved_searches (user_id, fingerprint) where is_recent;
`;
