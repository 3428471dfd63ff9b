import type { Schemas } from '@/services/api/types';
import type { PickedFile } from '@/services/files/types';

export type DraftSource =
  | { type: 'device'; file: PickedFile; storage: Schemas['AttachmentSummary']['storage'] }
  | { type: 'nextcloud'; file: Schemas['NextcloudEntry'] };

export interface UploadingItem {
  key: string;
  status: 'uploading';
  source: DraftSource;
  /** The fraction sent, from 0 to 1. */
  progress: number;
}

export interface FailedItem {
  key: string;
  status: 'failed';
  source: DraftSource;
  error: unknown;
}

interface UploadedItem {
  key: string;
  status: 'uploaded';
  attachment: Schemas['AttachmentSummary'];
}

export type DraftItem = UploadingItem | FailedItem | UploadedItem;
