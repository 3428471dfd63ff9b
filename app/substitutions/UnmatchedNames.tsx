import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { OptionSheet } from '@/components/ui/OptionList';
import { Section } from '@/components/ui/Section';
import { MAX_FEED_NAME_COUNT } from '@/constants/subjectLimits';
import { listUnmatchedNames } from '@/domain/substitutions';
import type { Schemas } from '@/services/api/types';
import { useClassSubjects, useUpdateSubject } from '@/stores/subjects';
import { useUpcomingSubstitutions } from '@/stores/substitutions';
import { showUndoToast } from '../shell/undoToast';
import { useAsyncAction } from '../shell/useAsyncAction';
import { useSubjectOptions } from '../subjects/useSubjectOptions';

/** Lets an admin assign the plan's abbreviations that match no subject. */
export function UnmatchedNames(): ReactElement | null {
  const { t } = useTranslation();
  const updateSubject = useUpdateSubject();
  const subjects = useClassSubjects();
  const subjectOptions = useSubjectOptions();
  const [selectedName, setSelectedName] = useState<string>();
  // The server matches the entries again shortly after an assignment.
  const unmatchedNames = listUnmatchedNames(useUpcomingSubstitutions()).filter(
    ({ name }) => !subjects.some(({ feedNames }) => feedNames.includes(name)),
  );

  function saveFeedNames({ id, version }: Schemas['Subject'], feedNames: string[]): Promise<Schemas['Subject']> {
    return updateSubject(id, { version, feedNames });
  }

  const assignAction = useAsyncAction(async (name: string, subjectId: string) => {
    const subject = subjects.find(({ id }) => id === subjectId);
    if (subject) {
      const savedSubject = await saveFeedNames(subject, [...subject.feedNames, name].slice(-MAX_FEED_NAME_COUNT));
      const message = t('substitutions.assignedToast', { name, subject: subject.name });
      showUndoToast(message, () => saveFeedNames(savedSubject, subject.feedNames));
    }
  });

  if (unmatchedNames.length === 0) {
    return null;
  }
  return (
    <Section title={t('substitutions.unmatchedNames')} titleUrgency="warning">
      {unmatchedNames.map(({ name, entryCount }) => (
        <Row
          key={name}
          icon={Tag}
          title={name}
          subtitle={t('substitutions.assignPrompt', { count: entryCount })}
          onPress={() => setSelectedName(name)}
        />
      ))}
      {selectedName !== undefined && (
        <OptionSheet
          label={t('substitutions.assignTitle', { name: selectedName })}
          options={subjectOptions}
          value={undefined}
          onChange={(subjectId) => assignAction.run(selectedName, subjectId)}
          onClose={() => setSelectedName(undefined)}
        />
      )}
    </Section>
  );
}
