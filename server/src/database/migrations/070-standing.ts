const teamAndProject = `
  team_id identifier not null references teams on delete cascade,
  project_id identifier not null references projects on delete cascade`;

export const standing = `
create table brands (
  id identifier primary key,
  team_id identifier not null references teams on delete cascade,
  name text not null,
  relation text not null check (relation in ('ours', 'competitor')),
  aliases text[] not null,
  sections text[] not null
);
create index on brands (team_id);

create table corrections (
  brand_id identifier not null references brands on delete cascade,
  project_id identifier not null references projects on delete cascade,
  section text collate "C",
  standing text not null,
  user_id identifier references users on delete set null,
  created_at timestamptz(3) not null,
  unique nulls not distinct (project_id, brand_id, section)
);
create index on corrections (brand_id);

create table bid_moves (
  id bigint generated always as identity primary key,
  project_id identifier not null references projects on delete cascade,
  from_date date not null,
  moved_on date not null
);
create index on bid_moves (project_id);

create table stale_projects (
  project_id identifier primary key references projects on delete cascade,
  silent boolean not null,
  position bigint generated always as identity unique
);

create table stale_teams (
  team_id identifier primary key references teams on delete cascade,
  done_through text collate "C" not null,
  position bigint generated always as identity unique
);

-- A brand may be deleted while its rows are being written, so they do not reference it.
create table team_standings (
  ${teamAndProject},
  section text collate "C",
  brand_id identifier not null,
  standing text not null,
  document_id identifier,
  page integer,
  unique nulls not distinct (project_id, team_id, section, brand_id)
);
create index on team_standings (brand_id, standing, project_id);

create table team_sections (
  ${teamAndProject},
  section text collate "C",
  title text not null,
  is_readable boolean not null,
  our_standing text not null,
  our_brand text,
  competitor_standing text,
  competitor_brand text,
  names_anyone boolean not null,
  is_closed boolean not null,
  closes_on date,
  had_closed boolean not null default false,
  unique nulls not distinct (team_id, project_id, section)
);
create index on team_sections (project_id);
create index on team_sections (closes_on);

create table team_news (
  ${teamAndProject},
  document_id identifier not null,
  summary text not null,
  primary key (project_id, team_id, document_id)
);

create table project_closings (
  project_id identifier primary key references projects on delete cascade,
  closes_on date not null
);
create index on project_closings (closes_on);

alter table updates add document_id identifier;

create index on document_mentions ((lower(manufacturer) collate "C"));
create index on document_sections ((number collate "C"));
`;
