import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { BackButton, useGoBack } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { LetterDetail } from './detail/LetterDetail';

export function LetterDetailScreen({ route }: StaticScreenProps<{ letterId: string }>): ReactElement {
  const { letterId } = route.params;
  const goBack = useGoBack();
  return (
    <Screen isNarrow>
      <LetterDetail key={letterId} letterId={letterId} backButton={<BackButton />} onWithdrawn={goBack} />
    </Screen>
  );
}
