import { zipSync } from 'fflate';

const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const cellOf = (value) =>
  typeof value === 'number'
    ? `<c><v>${value}</v></c>`
    : `<c t="inlineStr"><is><t>${value}</t></is></c>`;

const xmlOf = (rows) =>
  Array.isArray(rows)
    ? rows.map((cells) => `<row>${cells.map(cellOf).join('')}</row>`).join('')
    : rows;

/** Each sheet is rows of values, or their XML. The other parts are XML. */
export function workbook(sheets, { properties = '', ...others } = {}) {
  const linked = [
    ...Object.values(sheets).map((rows) => [
      'worksheet',
      `<worksheet><sheetData>${xmlOf(rows)}</sheetData></worksheet>`,
    ]),
    ...Object.entries(others),
  ];
  const names = Object.keys(sheets).map((name, n) => `<sheet name="${name}" r:id="s${n}"/>`);
  const links = linked.map(
    ([kind], n) => `<Relationship Id="s${n}" Type="${RELATIONS}/${kind}" Target="${n}.xml"/>`,
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONS}">${properties}<sheets>${names.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${links.join('')}</Relationships>`],
    ...linked.map(([, xml], n) => [`xl/${n}.xml`, xml]),
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, Buffer.from(xml)]))),
  );
}
