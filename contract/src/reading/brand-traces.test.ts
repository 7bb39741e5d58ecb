import { brandTraces } from './brand-traces';

test.each([
  ['Northlake Veltrane', 'Veltrane Corp.', true],
  ['Northlake Veltrane', 'NV Silicones', true],
  ['NV', 'Northlake Veltrane Co.', true],
  ['Northlake Veltrane', 'NVX', false],
  ['Northlake', 'N', false],
])('%s may be meant by a maker printed as %j: %s', (name, printed, expected) => {
  expect(brandTraces({ name, aliases: [] }, []).isNamedBy(printed)).toBe(expected);
});
