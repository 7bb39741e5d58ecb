import { searchFingerprint } from '@leads/contract/saved-searches/definition';
import { closingStatus } from '../projects/closing-status';
import { formatCoverage } from './coverage';
import { readDraft, toDraft } from './filter-draft';
import { sectionLabel } from './filter-summary';
import { parseParams, toParams } from './search-params';
import { activeSort } from './search-state';

test('a view and its document filters survive the URL, and are sorted by deadline', () => {
  const params = { work: 'unnamed', says: 'cool roof', section: '07,0844', standing: 'not_named' };
  const state = parseParams({ ...params, brand: 'b1', near: 'me' });
  expect(toParams(state)).toMatchObject({ ...params, brand: 'b1' });
  expect(activeSort(state)).toBe('deadline');
  expect(activeSort({ ...state, kind: 'company' })).toBe('distance');
  expect(activeSort(parseParams({ sort: 'deadline' }))).toBe('updated');
});

test('phrases that differ only in case or spacing are one search', () => {
  const of = (phrase) =>
    searchFingerprint({ kind: 'project', query: '', filters: { phrase }, near: null });
  expect(of('Cool  Roof')).toBe(of('cool roof'));
  expect(of('cool roof')).not.toBe(of('warm roof'));
});

test('a typed section number counts without being chosen, and words do not', () => {
  const blank = { ...toDraft({ filters: {} }), currency: 'USD', radiusMeters: 1 };
  const read = (sectionText) => readDraft({ ...blank, section: ['08'], sectionText }, undefined);
  expect(read('07 55').filters.section).toEqual(['08', '0755']);
  expect(read('roofing')).toEqual({ errors: { section: expect.stringContaining('07 55 00') } });
});

test.each([
  ['07', 'Division 07'],
  ['075', 'Section 07 5…'],
  ['075500', 'Section 07 55 00'],
  ['07951313', 'Section 07 95 13.13'],
])('the section filter %s reads "%s"', (prefix, label) => {
  expect(sectionLabel(prefix)).toBe(label);
});

test.each([
  [12, 340, false, 'Specifications for 12 of 340 projects'],
  [12, 10_000, true, 'Specifications for 12 of over 10,000 projects'],
  [12_000, 10_000, true, 'Specifications for 12,000 projects'],
])('coverage of %i in %i is put in words', (read, projects, projectsIsCapped, words) => {
  expect(formatCoverage({ basis: 'specifications', read, projects, projectsIsCapped })).toBe(words);
});

test.each([
  [{ closesOn: '2027-03-01' }, 'Requests close today'],
  [{ closesOn: '2027-02-28', hadClosed: true }, 'Requests closed 28 Feb'],
  [{ closesOn: '2027-03-04', hadClosed: true }, 'Requests may have reopened'],
  [{ closesOn: '2027-03-04', isClosed: true }, 'No substitutions'],
  [{ closesOn: null }, undefined],
])('a row with %j says "%s"', (fields, text) => {
  const standing = {
    section: null,
    ours: null,
    competitor: null,
    hadClosed: false,
    isClosed: false,
  };
  expect(closingStatus({ ...standing, ...fields }, '2027-03-01')?.text).toBe(text);
});
