import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { BackButton, useGoBack } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { useLetter } from '@/stores/letters';
import { setPreferences } from '@/stores/preferences';
import { useHasActiveClass, useIsSignedIn } from '../navigation/conditions';
import { LetterDetail } from './detail/LetterDetail';
import { SignInPrompt } from './detail/SignInPrompt';

/** No class is active after signing in. Activating the letter's class makes Back lead to its Overview. */
function useLetterClassAsDefault(letterId: string): void {
  const hasActiveClass = useHasActiveClass();
  const classId = useLetter(letterId)?.classId;
  useEffect(() => {
    if (!hasActiveClass && classId !== undefined) {
      setPreferences({ activeClassId: classId });
    }
  }, [classId, hasActiveClass]);
}

function SignedInContent({ letterId }: { letterId: string }): ReactElement {
  const goBack = useGoBack();
  useLetterClassAsDefault(letterId);
  return <LetterDetail key={letterId} letterId={letterId} backButton={<BackButton />} onWithdrawn={goBack} />;
}

export function LetterDetailScreen({ route }: StaticScreenProps<{ letterId: string }>): ReactElement {
  const { letterId } = route.params;
  const isSignedIn = useIsSignedIn();
  return (
    <Screen isNarrow>
      {isSignedIn ? <SignedInContent letterId={letterId} /> : <SignInPrompt letterId={letterId} />}
    </Screen>
  );
}
