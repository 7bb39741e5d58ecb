import tables from '@leads/places/tables';
import fc from 'fast-check';

function anyRow(table: string) {
  const lines = table.split('\n');
  return fc.nat(lines.length - 1).map((index) => {
    const [key, name, region] = lines[index].split('|');
    return { key, name, region };
  });
}

export const anyTown = anyRow(tables.towns);
export const anyZip = anyRow(tables.zips);

/** Streets that could be mistaken for towns, states or ZIP codes. */
export const misleadingStreet = fc
  .tuple(
    fc.constantFrom('7', '75201', '10001', '179-01'),
    fc.constantFrom('Dallas', 'N Washington', 'New York', 'Texas', 'St. Louis'),
    fc.constantFrom('St', 'Avenue', 'Ct', 'Rd. NE', 'Lane'),
  )
  .map((parts) => parts.join(' '));
