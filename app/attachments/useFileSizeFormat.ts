import { useTranslation } from 'react-i18next';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

/** Rounds up, so that a file above a limit never reads as equal to it. */
export function useFileSizeFormat(): (sizeBytes: number) => string {
  const { t } = useTranslation();
  return (sizeBytes) =>
    sizeBytes < 1000 * KILOBYTE
      ? t('attachments.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
      : t('attachments.megabytes', { size: Math.ceil((10 * sizeBytes) / MEGABYTE) / 10 });
}
