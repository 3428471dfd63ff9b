import { CommonActions, useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/Button';

/** Returns a function that replaces the stack with the first screen available to the user. */
export function useResetToStart(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.dispatch((state) =>
      CommonActions.reset({ routes: state.routeNames.slice(0, 1).map((name) => ({ name })) }),
    );
}

/** Also works on a screen that a link opened, which has no history. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const resetToStart = useResetToStart();
  return () => (navigation.canGoBack() ? navigation.goBack() : resetToStart());
}

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={useGoBack()} />;
}
