const server = process.env.TEST_S3_URL ? new URL(process.env.TEST_S3_URL) : null;

/** The settings for the bucket at TEST_S3_URL (`http://key:secret@host/bucket`), or null. */
export const S3_ENV = server && {
  S3_ENDPOINT: server.origin,
  S3_BUCKET: server.pathname.slice(1),
  S3_ACCESS_KEY_ID: decodeURIComponent(server.username),
  S3_SECRET_ACCESS_KEY: decodeURIComponent(server.password),
};
