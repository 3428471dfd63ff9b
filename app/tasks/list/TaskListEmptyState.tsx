import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NoSearchResults } from '@/components/ui/EmptyState';
import { SUBJECT_ICONS } from '@/components/ui/subjectStyle';
import { useSubjectsById } from '@/stores/subjects';
import { useIsStudent } from '../../navigation/conditions';
import { getSearchQuery } from './taskFilter';
import type { TaskFilterProps } from './TaskListControls';

export function TaskListEmptyState({ filter, onFilterChange }: TaskFilterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStudent = useIsStudent();
  const subject = useSubjectsById()[filter.subjectId ?? ''];
  const query = getSearchQuery(filter);
  const { type } = filter;
  const icon = type === 'exam' ? GraduationCap : undefined;

  if (query !== '') {
    return <NoSearchResults query={query} />;
  }
  if (subject) {
    const action = { label: t('tasks.showAllSubjects'), onPress: () => onFilterChange({ subjectId: null }) };
    return (
      <EmptyState
        icon={SUBJECT_ICONS[subject.icon]}
        showsSubjects={false}
        title={t('tasks.emptySubjectTitle', { subject: subject.name })}
        message={t('tasks.emptySubjectMessage')}
        action={action}
      />
    );
  }
  if (!isStudent) {
    return <EmptyState icon={icon} title={t('tasks.emptyParentTitle')} message={t('tasks.emptyParentMessage')} />;
  }
  if (filter.status === 'closed') {
    return <EmptyState icon={ListChecks} title={t('tasks.emptyDoneTitle')} message={t('tasks.emptyDoneMessage')} />;
  }
  const action = { label: t(`tasks.add.${type}`), onPress: () => navigation.navigate('NewTask', { type }) };
  return (
    <EmptyState
      icon={icon}
      title={t(`tasks.emptyOpenTitle.${type}`)}
      message={t(`tasks.emptyOpenMessage.${type}`)}
      action={action}
    />
  );
}
