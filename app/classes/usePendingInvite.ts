import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { setPreferences, usePreferences } from '@/stores/preferences';

/** After sign-in or sign-up, returns to the invite that the user opened before, even if the app restarted meanwhile. */
export function usePendingInvite(): void {
  const navigation = useNavigation();
  const code = usePreferences((state) => state.pendingInviteCode);
  useEffect(() => {
    if (code !== null) {
      setPreferences({ pendingInviteCode: null });
      navigation.navigate('Invite', { code });
    }
  }, [code, navigation]);
}
