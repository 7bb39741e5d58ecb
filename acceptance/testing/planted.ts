/** What must never reach a crash report. */
export const planted = {
  email: 'ann.planted@example.com',
  query: 'plantedquery',
  coordinate: '60.554411',
  note: 'Plantednote about a rival',
  signedUrl: 'https://leads.example.com/api/v1/documents/7/file?signature=plantedsignature',
};

/** With each value on a line of its own too, where a stack parser may take it for a frame. */
export const plantedMessage = [
  Object.values(planted).join(' '),
  ...Object.values(planted),
  `    at ${planted.query} (${planted.signedUrl}:1:1)`,
].join('\n');

export const ANYTHING_PLANTED = /planted|example\.com|60\.5544/i;
