export const activity = `
create table follows (
  user_id identifier not null references users on delete cascade,
  target_type target_type not null,
  target_id identifier not null,
  created_at timestamptz(3) not null,
  primary key (user_id, target_type, target_id)
);
create index on follows (target_type, target_id);
`;
