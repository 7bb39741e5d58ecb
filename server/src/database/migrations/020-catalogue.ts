const whereabouts = `
  address text not null,
  town text,
  region text collate "C",
  lat double precision,
  lon double precision,
  precision text check (precision in ('exact', 'street', 'postal', 'town')),
  check (num_nulls(lat, lon, precision) in (0, 3))`;

export const catalogue = `
create domain target_type as text check (value in ('project', 'company'));

create table projects (
  id identifier,
  title text not null,
  stage text not null check (stage in
    ('planning', 'design', 'bidding', 'awarded', 'construction', 'on_hold', 'completed', 'cancelled')),
  value_min double precision,
  value_max double precision,
  currency text collate "C" not null,
  building_type text collate "C",
  ${whereabouts},
  bid_date date,
  bid_time text,
  description text not null,
  document_count integer not null default 0,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  search tsvector not null,
  -- Rows are wide, so what is counted or sorted for thousands of ids is read from their index.
  primary key (id)
    include (stage, building_type, region, bid_date, updated_at, value_min, value_max, currency)
);

-- Apart from projects, so that listing a project again does not rewrite it and its indexes.
create table project_listings (
  project_id identifier primary key references projects on delete cascade,
  source text not null,
  last_listed_at timestamptz(3) not null
);

create table companies (
  id identifier primary key,
  name text not null,
  match_key text collate "C" not null,
  type text not null check (type in
    ('architect', 'engineer', 'general_contractor', 'subcontractor', 'owner', 'other')),
  ${whereabouts},
  website text,
  phone text,
  preferred_building_types text[],
  specified_products text[],
  avg_project_value double precision,
  avg_project_currency text,
  created_at timestamptz(3) not null,
  updated_at timestamptz(3) not null,
  search tsvector not null
);
create index on companies (match_key);

create table contacts (
  id identifier primary key,
  company_id identifier not null references companies on delete cascade,
  name text not null,
  title text not null,
  phone text,
  email text
);
create index on contacts (company_id);

create table participations (
  project_id identifier not null references projects on delete cascade,
  company_id identifier not null references companies on delete cascade,
  role text not null check (role in
    ('owner', 'architect', 'engineer', 'general_contractor', 'bidder', 'subcontractor')),
  contact_id identifier references contacts on delete set null,
  interested_since date,
  primary key (project_id, company_id, role)
);
create index on participations (company_id, project_id) include (role);

create table updates (
  id bigint generated always as identity primary key,
  target_type target_type not null,
  target_id identifier not null,
  project_id identifier not null references projects on delete cascade,
  kind text not null check (kind in
    ('stage_change', 'new_document', 'new_bidder', 'bid_date_change', 'new_project_for_company')),
  summary text not null,
  created_at timestamptz(3) not null
);
create index on updates (target_type, target_id, created_at desc, id desc);
`;
