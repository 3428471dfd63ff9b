import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '@/components/common/ErrorText';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { StatusCard } from '@/components/ui/StatusCard';
import { joinPhrases } from '@/locales/joinPhrases';
import { unwrapData } from '@/services/api/apiClient';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { requestConfirmation } from '@/stores/dialog';
import { useFileTransfers } from '@/stores/files';
import { useRecords } from '@/stores/records';
import { useSession } from '@/stores/session';
import { FileImportScreen } from '../substitutions/FileImportScreen';
import { PlanClassField } from '../substitutions/PlanClassField';
import { useFilePreview } from '../substitutions/useFilePreview';
import { CourseList } from './CourseList';
import { PreviewGrid } from './PreviewGrid';

interface TimetablePreviewProps {
  preview: Schemas['TimetablePreview'];
  onChange: (preview: Schemas['TimetablePreview']) => void;
  onChangeClassName: (className: string) => void;
}

function TimetablePreview({ preview, onChange, onChangeClassName }: TimetablePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { courses, skippedLessonCount } = preview;
  return (
    <>
      <StatusCard
        icon={LayoutGrid}
        title={t('timetableImport.foundCount', { count: courses.flatMap(({ slots }) => slots).length })}
        subtitle={joinPhrases(
          t(`timetableImport.formats.${preview.format}`),
          t('timetableImport.subjectCount', { count: courses.length }),
        )}
      />
      {preview.classNames.length > 0 && <PlanClassField {...preview} onChange={onChangeClassName} />}
      {skippedLessonCount > 0 && (
        <ErrorText message={t('timetableImport.skippedLessons', { count: skippedLessonCount })} />
      )}
      {courses.length === 0 ? (
        <EmptyRow
          icon={SearchX}
          message={t(`timetableImport.noLessons.${preview.format}`, { name: preview.className })}
        />
      ) : (
        <>
          <Section title={t('timetableImport.preview')}>
            <PreviewGrid preview={preview} />
            <Hint text={t(preview.periodTimes ? 'timetableImport.withTimes' : 'timetableImport.withoutTimes')} />
          </Section>
          <CourseList
            courses={courses}
            onChange={(changedCourses) => onChange({ ...preview, courses: changedCourses })}
          />
        </>
      )}
    </>
  );
}

export function TimetableImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { api, sync } = useSession();
  const { classId } = useActiveClass();
  const { buildUploadOptions } = useFileTransfers();
  const slotCount = useRecords('timetableSlots', classId).length;
  const path = { classId };

  const { result, changeClassName, editPreview, ...previewState } = useFilePreview((file, className) => {
    const params = { path, query: { className } };
    return unwrapData(
      api.POST('/classes/{classId}/timetable-imports/preview', { params, ...buildUploadOptions(file) }),
    );
  });

  function confirmReplacement(): Promise<boolean> {
    return requestConfirmation({
      title: t('timetableImport.replaceTitle'),
      message: t('timetableImport.replaceMessage', { count: slotCount }),
      confirmLabel: t('timetableImport.replace'),
      isDestructive: true,
    });
  }

  async function saveTimetable({ courses, periodTimes }: Schemas['TimetablePreview']): Promise<void> {
    await api.POST('/classes/{classId}/timetable-imports', { params: { path }, body: { courses, periodTimes } });
    await sync.synchronizeScopes();
  }

  return (
    <FileImportScreen
      {...previewState}
      title={t('timetableImport.title')}
      introTitle={t('timetableImport.introTitle')}
      introMessage={t('timetableImport.introMessage')}
      savedMessage={t('timetableImport.savedToast')}
      fileName={result?.file.name}
      confirmSave={slotCount > 0 ? confirmReplacement : undefined}
      onSave={result?.preview.courses.length ? () => saveTimetable(result.preview) : undefined}
    >
      {result && (
        <TimetablePreview preview={result.preview} onChange={editPreview} onChangeClassName={changeClassName} />
      )}
    </FileImportScreen>
  );
}
