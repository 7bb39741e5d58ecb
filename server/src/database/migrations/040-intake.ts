export const intake = `
create table imports (
  id identifier primary key,
  started_at timestamptz(3) not null,
  finished_at timestamptz(3)
);

alter table updates add import_id identifier references imports;
`;
