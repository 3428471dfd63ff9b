import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { useActiveClass } from '@/stores/classes';
import { useTask } from '@/stores/tasks';
import { TaskDetail } from './TaskDetail';

export function TaskDetailScreen({ route }: StaticScreenProps<{ taskId: string }>): ReactElement {
  const { t } = useTranslation();
  const { name } = useActiveClass().schoolClass;
  const goBack = useGoBack();
  const task = useTask(route.params.taskId);
  return (
    <Screen title={t(`tasks.types.${task?.type ?? 'homework'}`)} caption={t('classes.className', { name })} isNarrow>
      <TaskDetail taskId={route.params.taskId} showsBackButton onDeleted={goBack} />
    </Screen>
  );
}
