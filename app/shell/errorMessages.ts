import { en } from '@/locales/en';
import { i18n } from '@/locales/i18n';
import { ApiError, NetworkError } from '@/services/api/errors';
import { FacebookLoginError } from '@/services/facebookLogin';
import { StorageFullError } from '@/stores/sync/cacheWriter';
import { showToast } from '@/stores/toast';

/** Looks `code` up in the `errors` of every locale section. */
export function translateErrorCode(code: string | undefined): string {
  const keys = Object.keys(en).map((section) => `${section}.errors.${code}`);
  return i18n.t(keys, { defaultValue: i18n.t('common.errors.unknown') });
}

/** Turns any failure into a sentence for the user. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) {
    return translateErrorCode(error.code);
  }
  if (error instanceof NetworkError) {
    return translateErrorCode('network');
  }
  if (error instanceof StorageFullError) {
    return translateErrorCode('storage_full');
  }
  if (error instanceof FacebookLoginError) {
    return translateErrorCode('facebook_token_invalid');
  }
  console.error(error);
  return translateErrorCode('unknown');
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error) });
}
