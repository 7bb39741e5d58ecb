export const notifications = `
-- What the alert matcher has yet to look at. From stage on, a row is the project as it was before.
create table catalogue_changes (
  id bigint generated always as identity primary key,
  target_type target_type not null,
  target_id identifier not null,
  import_id identifier,
  stage text,
  building_type text collate "C",
  region text collate "C",
  currency text collate "C",
  value_min double precision,
  value_max double precision,
  bid_date date,
  lat double precision,
  lon double precision,
  updated_at timestamptz(3),
  search tsvector
);
create index on catalogue_changes (import_id);

create table document_changes (
  id bigint generated always as identity primary key,
  project_id identifier not null,
  team_id identifier,
  silent boolean not null
);

create table alert_matches (
  user_id identifier not null,
  search_id identifier not null,
  target_id identifier not null,
  primary key (user_id, search_id, target_id),
  foreign key (user_id, search_id) references saved_searches on delete cascade
);

create table reminders (
  id bigint generated always as identity primary key,
  user_id identifier not null references users on delete cascade,
  project_id identifier not null references projects on delete cascade,
  closes_on date not null,
  summary text not null,
  unique (user_id, project_id, closes_on)
);

create table outbox (
  id bigint generated always as identity primary key,
  user_id identifier not null references users on delete cascade,
  update_id bigint references updates on delete cascade,
  share_id identifier references shares on delete cascade,
  reminder_id bigint references reminders on delete cascade,
  search_id identifier,
  match_id identifier,
  import_id identifier,
  held_until timestamptz(3),
  check (num_nonnulls(update_id, share_id, reminder_id, search_id) = 1),
  unique (update_id, user_id),
  unique (share_id),
  unique (user_id, search_id, match_id),
  foreign key (user_id, search_id, match_id) references alert_matches on delete cascade
);

create table notification_log (
  id bigint generated always as identity primary key,
  user_id identifier not null references users on delete cascade,
  update_id bigint,
  share_id identifier,
  title text not null,
  body text not null,
  data jsonb not null,
  sent_at timestamptz(3) not null
);
create index on notification_log (user_id, id);

-- A token goes with its sign-in, so signing out releases it.
create table push_tokens (
  token identifier primary key,
  session_id identifier not null unique references sessions on delete cascade,
  service text not null check (service in ('local', 'expo'))
);

create table pushes (
  id bigint generated always as identity primary key,
  token identifier not null references push_tokens on delete cascade,
  notification_id bigint not null references notification_log on delete cascade,
  state text not null check (state in ('pending', 'uncollected', 'unconfirmed', 'failed')),
  attempts integer not null default 0,
  due_at timestamptz(3) not null,
  ticket text,
  failure text
);
create index on pushes (state, due_at);
create index on pushes (token);
create index on pushes (notification_id);
`;
