import { randomUUID } from 'node:crypto';

/** Settings for an empty corner of the bucket that `.ci/with-s3` serves, if it is running. */
export function emptyBucket() {
  if (!process.env.TEST_S3_URL) return undefined;
  const { origin, username, password, pathname } = new URL(process.env.TEST_S3_URL);
  return {
    LEADS_S3_ENDPOINT: origin,
    LEADS_S3_BUCKET: pathname.slice(1),
    LEADS_S3_PREFIX: `${randomUUID()}/`,
    LEADS_S3_ACCESS_KEY_ID: username,
    LEADS_S3_SECRET_ACCESS_KEY: password,
  };
}
