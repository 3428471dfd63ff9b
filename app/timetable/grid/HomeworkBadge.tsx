import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { RADIUS } from '@/constants/layout';
import type { Schemas } from '@/services/api/types';
import { useDoneTaskIds } from '@/stores/tasks';

/** The corner mark of a lesson with homework: solid while some is open, and a plain check mark once all is done. */
export function HomeworkBadge({ homework, color }: { homework: Schemas['Task'][]; color: string }): ReactElement {
  const isAllDone = useDoneTaskIds(homework.map(({ id }) => id)).size === homework.length;
  return (
    <View style={[styles.badge, !isAllDone && { backgroundColor: color }]}>
      {isAllDone ? <Icon icon={Check} size={12} color={color} /> : <Icon icon={Pencil} size={11} tone="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 0, right: 0, padding: 2, borderBottomLeftRadius: RADIUS.control },
});
