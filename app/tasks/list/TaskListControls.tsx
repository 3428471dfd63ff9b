import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ActionBar } from '@/components/ui/ActionBar';
import { OptionSheet } from '@/components/ui/OptionList';
import { SearchField } from '@/components/ui/SearchField';
import { getSubjectStyle } from '@/components/ui/subjectStyle';
import { SPACING } from '@/constants/layout';
import { useOwnSubjects } from '@/stores/subjects';
import { useTheme } from '@/stores/theme';
import { useIsStudent } from '../../navigation/conditions';
import type { TaskFilter } from './taskFilter';

export interface TaskFilterProps {
  filter: TaskFilter;
  onFilterChange: (patch: Partial<TaskFilter>) => void;
}

function SubjectFilterChip({ filter, onFilterChange }: TaskFilterProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const subjectOptions = useOwnSubjects().map((subject) => {
    const { icon, color } = getSubjectStyle(theme, subject);
    return { value: subject.id, label: subject.name, icon, iconColor: color };
  });
  const allOption = { value: null, label: t('tasks.filters.allSubjects') };
  const selectedOption = subjectOptions.find(({ value }) => value === filter.subjectId) ?? allOption;
  return (
    <>
      <Chip
        label={selectedOption.label}
        isSelected={filter.subjectId !== null}
        opensMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label={t('tasks.subject')}
          options={[allOption, ...subjectOptions]}
          value={filter.subjectId}
          onChange={(subjectId) => onFilterChange({ subjectId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export const TaskListControls = memo(function TaskListControls({
  filter,
  onFilterChange,
}: TaskFilterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStudent = useIsStudent();
  const { type, status, subjectId, query } = filter;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScrollView}
        contentContainerStyle={styles.chips}
      >
        {query === null && (
          <>
            <Chip
              label={t(isStudent ? 'tasks.filters.open' : 'tasks.filters.upcoming')}
              isSelected={status === 'open'}
              onPress={() => onFilterChange({ status: 'open' })}
            />
            <Chip
              label={t(isStudent ? 'tasks.filters.done' : 'tasks.filters.past')}
              isSelected={status === 'closed'}
              onPress={() => onFilterChange({ status: 'closed' })}
            />
          </>
        )}
        <SubjectFilterChip filter={filter} onFilterChange={onFilterChange} />
      </ScrollView>
      {query === null ? (
        <ActionBar>
          <IconButton icon={Search} label={t('common.search')} onPress={() => onFilterChange({ query: '' })} />
          <SegmentedControl
            label={t('tasks.segments.label')}
            options={[
              { value: 'homework', label: t('tasks.segments.homework') },
              { value: 'exam', label: t('tasks.segments.exam') },
            ]}
            value={type}
            onChange={(value) => onFilterChange({ type: value })}
          />
          {isStudent && (
            <IconButton
              variant="primary"
              icon={Plus}
              label={t(`tasks.add.${type}`)}
              onPress={() => navigation.navigate('NewTask', subjectId ? { type, subjectId } : { type })}
            />
          )}
        </ActionBar>
      ) : (
        <ActionBar>
          <IconButton icon={X} label={t('tasks.closeSearch')} onPress={() => onFilterChange({ query: null })} />
          <SearchField value={query} onChangeText={(text) => onFilterChange({ query: text })} autoFocus />
        </ActionBar>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  chipScrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
