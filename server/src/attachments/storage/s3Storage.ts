import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { NoSuchKey, S3, type S3ClientConfig } from '@aws-sdk/client-s3';
import type { FileStorage } from './fileStorage.ts';

const CLIENT_DEFAULTS: S3ClientConfig = {
  forcePathStyle: true,
  // Several S3-compatible servers reject or store the chunked checksum trailer that the SDK sends by default.
  requestChecksumCalculation: 'WHEN_REQUIRED',
  responseChecksumValidation: 'WHEN_REQUIRED',
  requestHandler: { connectionTimeout: 10_000, socketTimeout: 60_000 },
};

export function createS3Storage(bucket: string, clientConfig: S3ClientConfig): FileStorage {
  const client = new S3({ ...CLIENT_DEFAULTS, ...clientConfig });

  return {
    async putFile(key, sourcePath) {
      const body = createReadStream(sourcePath);
      await client.putObject({ Bucket: bucket, Key: key, Body: body }).finally(() => body.destroy());
    },
    async openFile(key) {
      try {
        const { Body: body } = await client.getObject({ Bucket: bucket, Key: key });
        return body instanceof Readable ? body : undefined;
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return undefined;
        }
        throw error;
      }
    },
    async deleteFile(key) {
      await client.deleteObject({ Bucket: bucket, Key: key });
    },
  };
}
