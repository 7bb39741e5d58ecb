export const accounts = `
-- Ids sort by byte, whatever the database's locale.
create domain identifier as text collate "C";

create table secrets (
  name text primary key,
  value text not null
);

create table teams (
  id identifier primary key,
  name text not null,
  subscription_status text not null check (subscription_status in ('active', 'lapsed')),
  seats integer check (seats > 0),
  created_at timestamptz(3) not null
);

create table users (
  id identifier primary key,
  team_id identifier not null references teams,
  email text collate "C" not null unique,
  display_name text not null,
  password_hash text,
  is_admin boolean not null,
  units text not null default 'mi' check (units in ('mi', 'km')),
  quiet_start text,
  quiet_end text,
  time_zone text not null default 'UTC',
  muted_types text[] not null default '{}',
  created_at timestamptz(3) not null
);
create index on users (team_id);

-- One for each signed-in device.
create table sessions (
  id identifier primary key,
  user_id identifier not null references users on delete cascade,
  created_at timestamptz(3) not null
);
create index on sessions (user_id);

create table refresh_tokens (
  hash identifier primary key,
  session_id identifier not null references sessions on delete cascade,
  expires_at timestamptz(3) not null,
  used_at timestamptz(3)
);
create index on refresh_tokens (session_id);

create table invitations (
  token_hash identifier primary key,
  user_id identifier not null unique references users on delete cascade,
  expires_at timestamptz(3) not null
);

-- The key is a hash of the e-mail and the network address.
create table sign_in_attempts (
  key identifier primary key,
  count integer not null,
  first_at timestamptz(3) not null
);
`;
