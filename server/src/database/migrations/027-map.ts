const sizes = `unnest('{0.5, 0.0625}'::float8[])`;

/** `changed` selects the `lat`, `lon` and `category` of records, with a `change` of 1 or -1. */
const recount = (table: string, category: string, changed: string): string => `
  with changes as (
    select size, floor(lat / size) as cell_row, floor(lon / size) as cell_column, category,
      sum(change) as change, min(lat) as south, min(lon) as west, max(lat) as north, max(lon) as east
    from (${changed}) as changed, ${sizes} as size
    where lat is not null group by 1, 2, 3, 4)
  insert into ${table}_cells as cell select * from changes order by 1, 2, 3, 4
  on conflict (size, cell_row, cell_column, ${category}) do update set
    count = cell.count + excluded.count,
    south = least(cell.south, excluded.south), west = least(cell.west, excluded.west),
    north = greatest(cell.north, excluded.north), east = greatest(cell.east, excluded.east);`;

/** Only a record that lay on a cell's bounds can shrink them by leaving. */
const shrink = (table: string, category: string, gone: string): string => `
  for stale in
    select distinct cell.* from (${gone}) as gone, ${sizes} as side,
      lateral (select * from ${table}_cells where size = side and ${category} = gone.category
        and cell_row = floor(lat / side)::int and cell_column = floor(lon / side)::int offset 0) as cell
    where count = 0 or lat in (south, north) or lon in (west, east)
  loop
    delete from ${table}_cells where (size, cell_row, cell_column, ${category})
      = (stale.size, stale.cell_row, stale.cell_column, stale.${category});
    insert into ${table}_cells
    select stale.size, stale.cell_row, stale.cell_column, stale.${category}, count(*),
      min(lat), min(lon), max(lat), max(lon)
    from ${table} where stale.count > 0 and ${category} = stale.${category}
      and lat between stale.south and stale.north and lon between stale.west and stale.east
    having count(*) > 0;
  end loop;`;

function cellsOf(table: string, category: string): string {
  const rowsOf = (rows: string): string => `select lat, lon, ${category} as category from ${rows}`;
  const [before, after] = [rowsOf('old_rows'), rowsOf('new_rows')];
  const counting = (rows: string, change: number): string =>
    recount(table, category, `select *, ${change} as change from (${rows}) as records`);
  const leaving = (rows: string): string => counting(rows, -1) + shrink(table, category, rows);
  return `
create table ${table}_cells (
  size double precision,
  cell_row integer,
  cell_column integer,
  ${category} text,
  count integer not null,
  south double precision not null,
  west double precision not null,
  north double precision not null,
  east double precision not null,
  primary key (size, cell_row, cell_column, ${category})
) with (fillfactor = 80);

create function count_${table}_cells() returns trigger language plpgsql as $$
declare stale ${table}_cells;
begin
  if tg_op = 'INSERT' then ${counting(after, 1)}
  elsif tg_op = 'DELETE' then ${leaving(before)}
  else ${counting(`${after} except all ${before}`, 1)} ${leaving(`${before} except all ${after}`)}
  end if;
  return null;
end $$;

create trigger count_inserted after insert on ${table} referencing new table as new_rows
  execute function count_${table}_cells();
create trigger count_updated after update on ${table}
  referencing old table as old_rows new table as new_rows execute function count_${table}_cells();
create trigger count_deleted after delete on ${table} referencing old table as old_rows
  execute function count_${table}_cells();

create index on ${table} (lat, lon, ${category});
create index on ${table} (lon, lat, ${category});
`;
}

/**
 * How many records of each stage or type lie in each square of two grids, and within what bounds.
 * Never upsert into the two tables: a recount after the updates would count the inserts twice.
 */
export const map = cellsOf('projects', 'stage') + cellsOf('companies', 'type');
