import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview');
export const PHONE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/phone');

/** Where the dev server keeps the S3 objects that belong to `databaseName`. */
export function getDataDirectory(databaseName: string): string {
  return path.join(ROOT_DIRECTORY, '.dev-data', databaseName);
}
