import { openURL } from 'expo-linking';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '@/components/common/Button';
import { showErrorToast } from './errorMessages';

/** Hands a link from the browser to the installed app. `path` is URL-encoded and has no leading slash. */
export function OpenInAppButton({ path }: { path: string }): ReactElement | null {
  const { t } = useTranslation();
  if (Platform.OS !== 'web') {
    return null;
  }
  const openInstalledApp = (): void => void openURL(`ranzen://${path}`).catch(showErrorToast);
  return <Button variant="plain" icon={Smartphone} label={t('classes.openInApp')} onPress={openInstalledApp} />;
}
