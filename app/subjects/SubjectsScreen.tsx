import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { EmptyState, NoSearchResults } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/Section';
import { SectionedList } from '@/components/ui/SectionedList';
import { useActiveClass } from '@/stores/classes';
import { useRecords } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useIsAdmin } from '../navigation/conditions';
import { searchSubjects } from './searchSubjects';
import { SubjectRow } from './SubjectRow';

export function SubjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useSession();
  const { classId, schoolClass } = useActiveClass();
  const isAdmin = useIsAdmin();
  const subjects = useRecords('subjects', classId);
  const [query, setQuery] = useState('');

  const sections = useMemo(() => {
    const matches = searchSubjects(subjects, query).sort((first, second) => first.name.localeCompare(second.name));
    return [
      { key: 'active', items: matches.filter(({ archived }) => !archived) },
      {
        key: 'archived',
        header: <SectionHeader title={t('subjects.archived')} />,
        items: matches.filter(({ archived }) => archived),
      },
    ];
  }, [query, subjects, t]);

  const emptyState =
    query === '' ? (
      <EmptyState icon={LibraryBig} title={t('subjects.emptyTitle')} message={t('subjects.emptyMessage')} />
    ) : (
      <NoSearchResults query={query} />
    );
  const footer = (
    <ActionBar>
      <BackButton />
      <SearchField value={query} onChangeText={setQuery} />
      {isAdmin && (
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('tasks.createSubject')}
          onPress={() => navigation.navigate('NewSubject')}
        />
      )}
    </ActionBar>
  );
  return (
    <Screen
      title={t('subjects.title')}
      caption={isAdmin ? t('classes.className', { name: schoolClass.name }) : t('subjects.readOnly')}
      footer={footer}
      isNarrow
    >
      <SectionedList
        sections={sections}
        renderItem={(subject) => (
          <SubjectRow
            subject={subject}
            onPress={isAdmin ? () => navigation.navigate('EditSubject', { subjectId: subject.id }) : undefined}
          />
        )}
        scrollResetKey={query}
        emptyState={emptyState}
        onRefresh={sync.synchronizeScopes}
      />
    </Screen>
  );
}
