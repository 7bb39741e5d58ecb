import { assess, seek } from '../rules/assess';
import { conform } from '../rules/conform';
import { runningText } from '../rules/running-text';

export const ROOFING = '075500';

export const section = (fields = {}) => ({
  number: ROOFING,
  title: 'Roofing',
  firstPage: 2,
  lastPage: 3,
  firstLine: 0,
  lastLine: 99,
  whole: true,
  substitutions: 'unstated',
  ...fields,
});

export const mention = (manufacturer, standing, fields = {}) => ({
  section: ROOFING,
  page: 2,
  manufacturer,
  standing,
  product: null,
  article: null,
  quote: manufacturer,
  ...fields,
});

export const rule = (days, fields = {}) => ({
  page: 1,
  section: null,
  days,
  unit: 'calendar',
  anchor: 'before_bid',
  date: null,
  quote: '',
  ...fields,
});

/** `text` gives the words on its pages, by number. */
const document = (id, type, fields) => ({
  id,
  title: id,
  type,
  state: 'ready',
  pageCount: 5,
  unreadablePages: [],
  addendumNumber: null,
  sections: [],
  mentions: [],
  deadlines: [],
  bidDates: [],
  text: {},
  ...fields,
});

export const manual = (fields = {}) =>
  document('Manual', 'specification', { sections: [section()], ...fields });
export const drawings = (fields = {}) => document('Drawings', 'plan', fields);
export const addendum = (addendumNumber, fields = {}) =>
  document(`Addendum ${addendumNumber}`, 'addendum', { addendumNumber, ...fields });

/** An addendum that says one thing in its own text. */
export const ruling = (number, name, standing, fields = {}) =>
  addendum(number, { mentions: [mention(name, standing, { page: 1, ...fields })] });

export const brand = (name, fields = {}) => ({
  id: name,
  name,
  relation: 'ours' as const,
  aliases: [],
  sections: ['07 55 00'],
  ...fields,
});

export function judge(
  documents,
  brands = [brand('Veltrane')],
  { corrections = [], ...history } = {},
) {
  const project = conform({ documents, bidDate: '2027-03-23', bidMoves: [], ...history });
  const pages = documents.flatMap(({ id, text }) =>
    Object.entries(text).map(([page, words]) => ({ documentId: id, page: +page, text: words })),
  );
  const items = assess(project, runningText(project, pages), seek(project, brands), corrections);
  return { project, items };
}
