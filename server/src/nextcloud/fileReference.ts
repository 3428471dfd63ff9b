/** Identifies one file in one Nextcloud account. */
export interface NextcloudFileReference {
  /** The account's WebDAV root. After linking another account, the same path would name an unrelated file. */
  rootUrl: string;
  path: string;
  /** Survives edits, but differs for a new file at the same path. Null if the server reports none. */
  fileId: string | null;
}
