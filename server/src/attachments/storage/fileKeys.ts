export const FILE_VARIANTS = ['content', 'thumbnail'] as const;

export type FileVariant = (typeof FILE_VARIANTS)[number];

export function getFileKey(attachmentId: string, variant: FileVariant): string {
  return `${attachmentId}-${variant}`;
}
