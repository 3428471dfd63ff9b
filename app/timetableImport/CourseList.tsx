import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { Row } from '@/components/common/Row';
import { OptionSheet } from '@/components/ui/OptionList';
import { Section } from '@/components/ui/Section';
import { useSubjectStyle } from '@/components/ui/subjectStyle';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { useSubjectsById } from '@/stores/subjects';
import { useSubjectOptions } from '../subjects/useSubjectOptions';

type Course = Schemas['ImportedCourse'];

function CourseRow({ course, onPress }: { course: Course; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const subject = useSubjectsById()[course.subjectId ?? ''];
  const { color, icon } = useSubjectStyle(subject);
  const name = subject?.name ?? course.name;
  return (
    <Row
      icon={icon}
      iconColor={color}
      title={name}
      subtitle={joinPhrases(
        name !== course.planName && t('timetableImport.nameInFile', { name: course.planName }),
        t('timetableImport.lessonCount', { count: course.slots.length }),
        course.slots[0]?.teacher,
      )}
      trailing={subject ? undefined : <Badge label={t('timetableImport.new')} />}
      onPress={onPress}
      style={{ borderColor: color }}
    />
  );
}

/** Shows which subject each course of the file becomes, and lets the admin choose another. */
export function CourseList({
  courses,
  onChange,
}: {
  courses: Course[];
  onChange: (courses: Course[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const subjectOptions = useSubjectOptions();
  const [selectedCourse, setSelectedCourse] = useState<Course>();

  function handleAssign(subjectId: string | null): void {
    onChange(courses.map((course) => (course === selectedCourse ? { ...course, subjectId } : course)));
  }

  return (
    <Section title={t('timetableImport.subjects')} note={t('timetableImport.subjectsNote')}>
      {courses.map((course, index) => (
        <CourseRow key={index} course={course} onPress={() => setSelectedCourse(course)} />
      ))}
      {selectedCourse && (
        <OptionSheet
          label={t('substitutions.assignTitle', { name: selectedCourse.planName })}
          options={[
            { value: null, label: t('timetableImport.createSubject', { name: selectedCourse.name }), icon: Plus },
            ...subjectOptions,
          ]}
          value={selectedCourse.subjectId}
          onChange={handleAssign}
          onClose={() => setSelectedCourse(undefined)}
        />
      )}
    </Section>
  );
}
