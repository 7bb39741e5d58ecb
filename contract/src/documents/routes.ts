import { z } from 'zod';
import { id, idParams, instant, text } from '../api/fields';
import { route } from '../api/route';
import { limits } from '../limits';
import { section } from '../reading/reading';
import { pageWords, projectDocument } from './document';

export const documentQuery = text(limits.queryCharacters)
  .trim()
  .min(
    limits.documentQueryMinCharacters,
    `Type at least ${limits.documentQueryMinCharacters} characters`,
  );

/** The words occur nowhere whole, so the last was taken as the start of a word. */
const asPrefix = z.boolean();

/** One for each page that matches. */
export const documentHit = z.object({
  documentId: id,
  page: z.number(),
  /** Plain text around the page's first match. */
  snippet: z.string(),
  /** Where the matches lie in `snippet`. */
  marks: z.array(z.object({ start: z.number(), end: z.number() })),
  matchCount: z.number(),
  /** The section that the first match stands in. */
  section: section.pick({ number: true, title: true }).nullable(),
});
export type DocumentHit = z.infer<typeof documentHit>;

const outlineSection = section
  .omit({ lastLine: true, whole: true })
  .extend({ manufacturers: z.array(z.string()) });
export type OutlineSection = z.infer<typeof outlineSection>;

export const PAGES_PER_BATCH = 25;
const pageNumber = z.coerce.number().int().min(1).max(limits.pdfPages);

export const documentRoutes = {
  list: route({
    method: 'GET',
    path: '/projects/{id}/documents',
    summary: "A project's documents, by type and then by date",
    params: idParams,
    reply: z.object({ items: z.array(projectDocument) }),
  }),
  search: route({
    method: 'POST',
    path: '/projects/{id}/documents/search',
    summary: "Search inside a project's documents for a phrase, in document and page order",
    params: idParams,
    body: z.object({
      query: documentQuery,
      limit: z.int().min(1).max(1000).default(100),
      offset: z.int32().nonnegative().default(0),
    }),
    reply: z.object({
      hits: z.array(documentHit),
      /** How many pages match. */
      total: z.number(),
      asPrefix,
      /** Documents that were not searched, since they are not indexed. */
      notReady: z.array(id),
      /** Full-text search failed: `hits` are the first pages of documents whose titles match. */
      titleOnly: z.boolean(),
    }),
  }),
  get: route({
    method: 'GET',
    path: '/documents/{id}',
    summary: 'A document',
    params: idParams,
    reply: projectDocument.extend({ projectTitle: z.string() }),
  }),
  outline: route({
    method: 'GET',
    path: '/documents/{id}/outline',
    summary: "A document's sections in order, each with the manufacturers that it names",
    params: idParams,
    reply: z.object({ sections: z.array(outlineSection) }),
  }),
  link: route({
    method: 'POST',
    path: '/documents/{id}/link',
    summary:
      "A signed address, relative to the server, that serves the document's file for an hour",
    params: idParams,
    reply: z.object({ url: z.string(), expiresAt: instant }),
  }),
  file: route({
    method: 'GET',
    path: '/documents/{id}/file',
    summary: 'The PDF, whole or by range. The signature stands in for a sign-in.',
    access: 'public',
    params: idParams,
    query: z.object({ expires: z.coerce.number(), signature: text(200) }),
    download: 'application/pdf',
  }),
  matchingPages: route({
    method: 'POST',
    path: '/documents/{id}/matches',
    summary: 'Every page of a document that holds a phrase',
    params: idParams,
    body: z.object({ query: documentQuery }),
    reply: z.object({
      pages: z.array(z.object({ page: z.number(), matchCount: z.number() })),
      asPrefix,
    }),
  }),
  words: route({
    method: 'GET',
    path: '/documents/{id}/pages/{page}/words',
    summary: "A page's words and their positions, from which the viewer draws highlights",
    params: z.object({ id, page: pageNumber }),
    reply: pageWords,
  }),
  pages: route({
    method: 'GET',
    path: '/documents/{id}/pages',
    summary: `The words of ${PAGES_PER_BATCH} pages, with which a device searches offline`,
    params: idParams,
    query: z.object({ from: pageNumber }),
    reply: z.object({ pages: z.array(pageWords.extend({ page: z.number() })) }),
  }),
};
