import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenTask(): (taskId: string) => void {
  const navigation = useNavigation();
  return useCallback((taskId) => navigation.navigate('TaskDetail', { taskId }), [navigation]);
}
