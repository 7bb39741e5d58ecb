export const search = `
create index on projects using gin (search);
create index on projects (updated_at, id);
create index on projects (updated_at, id) include (stage, building_type, region)
  where document_count > 0;
create index on projects (stage, updated_at, id, building_type);
create index on projects (region, updated_at);
create index on projects (region, stage, updated_at, id, building_type);
create index on projects (building_type, updated_at);
create index on projects (bid_date, id) where bid_date is not null;
create index on projects (stage, bid_date, id) include (region, building_type)
  where bid_date is not null;
create index on projects (currency, coalesce(value_max, value_min), id);

create index on companies using gin (search);
create index on companies (updated_at, id);
create index on companies (region);

-- With the default sample, the planner takes every rare word for a fairly common one.
alter table projects alter search set statistics 500;
`;
