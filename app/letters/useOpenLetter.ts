import { useNavigation } from '@react-navigation/native';

export function useOpenLetter(): (letterId: string) => void {
  const navigation = useNavigation();
  return (letterId) => navigation.navigate('LetterDetail', { letterId });
}
