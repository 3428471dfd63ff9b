import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { VStack } from '@/components/common/Stack';
import { useGoBack } from '@/components/ui/BackButton';
import { EmptyState, ErrorState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { unwrapData } from '@/services/api/apiClient';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';
import { setPreferences } from '@/stores/preferences';
import { usePublicApi } from '@/stores/services';
import { useIsSignedIn } from '../navigation/conditions';
import { getErrorMessage } from '../shell/errorMessages';
import { OpenInAppButton } from '../shell/OpenInAppButton';
import { useSheetAction } from '../shell/useSheetAction';
import { useRequest, type RequestState } from '../shell/useRequest';
import { useJoinClass } from './useJoinClass';

function JoinButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const joinAction = useSheetAction(useJoinClass());
  return (
    <>
      <ErrorText message={joinAction.errorMessage} />
      <Button label={t('classes.join')} onPress={() => joinAction.run(code)} isLoading={joinAction.isPending} />
    </>
  );
}

function AuthButtons({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openScreen(screen: 'SignUp' | 'SignIn'): void {
    setPreferences({ pendingInviteCode: code });
    navigation.navigate(screen);
  }

  return (
    <>
      <Button label={t('auth.signUp')} onPress={() => openScreen('SignUp')} />
      <Button variant="outline" label={t('auth.signIn')} onPress={() => openScreen('SignIn')} />
    </>
  );
}

function InviteContent({
  code,
  request,
}: {
  code: string;
  request: RequestState<Schemas['InvitePreview']>;
}): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const { data: invite, error, isLoading, retry } = request;

  if (isLoading) {
    return <LoadingState />;
  }
  if (hasErrorCode(error, 'code_not_found')) {
    return (
      <EmptyState
        icon={KeyRound}
        showsSubjects={false}
        title={getErrorMessage(error)}
        message={t('classes.inviteNotFoundMessage')}
      />
    );
  }
  if (!invite) {
    return <ErrorState message={getErrorMessage(error)} onRetry={retry} />;
  }
  return (
    <>
      <EmptyState
        title={t('classes.invitedTitle', { name: invite.className })}
        message={t(invite.role === 'parent' ? 'classes.invitedAsParent' : 'classes.invitedAsMember', {
          schoolName: invite.schoolName,
        })}
      >
        <OpenInAppButton path={`join/${encodeURIComponent(code)}`} />
      </EmptyState>
      <VStack gap="sm">{isSignedIn ? <JoinButton code={code} /> : <AuthButtons code={code} />}</VStack>
    </>
  );
}

/** The target of an invite link or QR code, for signed-in and signed-out users alike. */
export function InviteScreen({ route }: StaticScreenProps<{ code: string }>): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const api = usePublicApi();
  const { code } = route.params;
  const request = useRequest(code, () => unwrapData(api.POST('/invite-previews', { body: { code } })));

  function handleClose(): void {
    setPreferences({ pendingInviteCode: null });
    goBack();
  }

  return (
    <Screen isNarrow>
      <ScrollContent>
        <InviteContent code={code} request={request} />
        {hasErrorCode(request.error, 'code_not_found') ? (
          <Button label={t('shell.toStart')} onPress={handleClose} />
        ) : (
          <Button variant="plain" label={t('classes.notNow')} onPress={handleClose} isCompact />
        )}
      </ScrollContent>
    </Screen>
  );
}
