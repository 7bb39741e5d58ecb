const MB = 1024 * 1024;
const GB = 1024 * MB;

export const limits = {
  pdfBytes: GB,
  pdfPages: 10_000,
  streamedListBytes: 2 * GB,
  xlsxOrJsonListBytes: 100 * MB,
  unpackedWorkbookBytes: GB,
  listRowBytes: MB,
  reportedProblems: 100_000,
  requestBodyBytes: MB,
  queryCharacters: 500,
  documentQueryMinCharacters: 2,
  exactTotal: 1000,
  exportRows: 10_000,
  failedSignIns: 10,
  failedSignInMinutes: 15,
  passwordMinCharacters: 10,
  mapMarkers: 500,
  documentCacheBytes: 500 * MB,
  follows: 500,
  alerts: 25,
  brands: 100,
  savedSearches: 200,
  recentSearches: 20,
  shareMessageCharacters: 500,
  noteCharacters: 2000,
} as const;
