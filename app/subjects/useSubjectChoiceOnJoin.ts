import { useIsFocused, useNavigation } from '@react-navigation/native';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useEffect, useRef } from 'react';
import { useActiveClass } from '@/stores/classes';
import { useNow } from '@/stores/time';
import { useNeedsSubjectChoice } from '@/stores/timetable';

const RECENT_JOIN_MINUTES = 5;

/** Opens My subjects once for a user who has just joined a class with parallel lessons. */
export function useSubjectChoiceOnJoin(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { membership, role } = useActiveClass();
  const needsSubjectChoice = useNeedsSubjectChoice();
  const hasJustJoined = differenceInMinutes(useNow(), membership.joinedAt) < RECENT_JOIN_MINUTES && role !== 'admin';
  const shouldOpen = isFocused && needsSubjectChoice && hasJustJoined;
  const hasOpenedRef = useRef(false);

  useEffect(() => {
    if (shouldOpen && !hasOpenedRef.current) {
      hasOpenedRef.current = true;
      navigation.navigate('MySubjects');
    }
  }, [navigation, shouldOpen]);
}
