import type { Config } from '../../config.ts';
import { createDirectoryStorage } from './directoryStorage.ts';
import type { FileStorage } from './fileStorage.ts';

export async function createFileStorage(config: Config): Promise<FileStorage> {
  const { S3_BUCKET, S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = config;
  if (!S3_BUCKET) {
    return createDirectoryStorage(config.FILE_DIRECTORY);
  }
  // Without these the SDK would fall back to Amazon's endpoints and credential sources.
  if (!S3_ENDPOINT || !S3_REGION || !S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) {
    throw new Error('S3_BUCKET requires S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY');
  }
  // Imported on demand, because the SDK is large and most installations use the directory.
  const { createS3Storage } = await import('./s3Storage.ts');
  return createS3Storage(S3_BUCKET, {
    endpoint: S3_ENDPOINT,
    region: S3_REGION,
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
  });
}
