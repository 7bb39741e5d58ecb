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
  has_joined boolean not null default true,
  is_deactivated boolean not null default false,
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

create table password_links (
  id identifier primary key,
  token_hash identifier not null unique,
  user_id identifier not null references users on delete cascade,
  purpose text not null check (purpose in ('invitation', 'reset')),
  shown_to identifier references users on delete cascade,
  is_mailed boolean not null default false,
  expires_at timestamptz(3) not null,
  unique (user_id, purpose)
);

create table admin_resets (
  user_id identifier not null references users on delete cascade,
  admin_id identifier not null references users on delete cascade,
  at timestamptz(3) not null
);
create index on admin_resets (user_id);

-- The key is a hash of what is limited and for whom, such as an e-mail and a network address.
create table attempts (
  key identifier primary key,
  count integer not null,
  expires_at timestamptz(3) not null
);

create table sso_providers (
  team_id identifier primary key references teams,
  issuer text not null,
  client_id text not null,
  client_secret text not null,
  unique (team_id, issuer)
);

create table sso_domains (
  domain identifier primary key,
  team_id identifier not null references sso_providers on delete cascade
);

create table sso_identities (
  user_id identifier primary key references users on delete cascade,
  team_id identifier not null,
  issuer text not null,
  subject text not null,
  unique (team_id, issuer, subject),
  foreign key (team_id, issuer) references sso_providers (team_id, issuer) on delete cascade
);

create table sso_flows (
  verifier_hash identifier primary key,
  team_id identifier not null references sso_providers on delete cascade,
  return_to text not null check (return_to in ('web', 'phone')),
  state identifier unique,
  nonce text not null,
  pkce_verifier text not null,
  code_hash text,
  user_id identifier references users on delete cascade,
  expires_at timestamptz(3) not null
);
`;
