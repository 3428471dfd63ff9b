import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { unwrapData } from '@/services/api/apiClient';
import { useActiveClass } from '@/stores/classes';
import { useFileTransfers } from '@/stores/files';
import { useSession } from '@/stores/session';
import { useSubstitutionFeed } from '@/stores/substitutions';
import { showToast } from '@/stores/toast';
import { useAsyncAction } from '../shell/useAsyncAction';

/** An admin's actions on the substitution plan. */
export function PlanActionBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, sync } = useSession();
  const { classId } = useActiveClass();
  const { slowRequestOptions } = useFileTransfers();
  const hasFeed = useSubstitutionFeed() !== undefined;
  const openFeedSetup = (): void => navigation.navigate('FeedSetup');

  const refreshAction = useAsyncAction(async () => {
    const options = { params: { path: { classId } }, ...slowRequestOptions };
    const { failure } = await unwrapData(api.POST('/classes/{classId}/substitution-feed/refresh', options));
    await sync.synchronizeScopes();
    showToast({ message: t(failure ? 'substitutions.fetchFailed' : 'substitutions.refreshedToast') });
  });

  return (
    <ActionBar>
      <BackButton />
      <IconButton icon={FileUp} label={t('substitutions.upload')} onPress={() => navigation.navigate('PlanUpload')} />
      {hasFeed ? (
        <>
          <IconButton icon={Settings} label={t('substitutions.editConnection')} onPress={openFeedSetup} />
          <Button
            label={t('substitutions.refresh')}
            onPress={refreshAction.run}
            isLoading={refreshAction.isPending}
            fills
          />
        </>
      ) : (
        <Button label={t('substitutions.connect')} onPress={openFeedSetup} fills />
      )}
    </ActionBar>
  );
}
