import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';

export function AddClassButtons({
  isMainAction,
  onNavigate,
}: {
  isMainAction?: boolean;
  onNavigate?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openScreen(screen: 'JoinClass' | 'CreateClass'): void {
    onNavigate?.();
    navigation.navigate(screen);
  }

  return (
    <>
      <Button
        variant={isMainAction ? 'primary' : 'outline'}
        icon={KeyRound}
        label={t('classes.joinWithCode')}
        onPress={() => openScreen('JoinClass')}
      />
      <Button variant="outline" icon={Plus} label={t('classes.create')} onPress={() => openScreen('CreateClass')} />
    </>
  );
}
