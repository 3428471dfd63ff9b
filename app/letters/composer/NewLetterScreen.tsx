import type { ReactElement } from 'react';
import { LoadingState } from '@/components/ui/EmptyState';
import { useActiveClass } from '@/stores/classes';
import { useDraft } from '../../shell/useDraft';
import { EMPTY_LETTER_DRAFT, isLetterEmpty } from './letterDraft';
import { LetterForm } from './LetterForm';

function LetterDraftLoader({ classId }: { classId: string }): ReactElement {
  const { value, setValue, isLoading } = useDraft(`letter/${classId}`, {
    emptyValue: EMPTY_LETTER_DRAFT,
    isEmpty: isLetterEmpty,
  });
  return isLoading ? <LoadingState /> : <LetterForm initialDraft={value} onDraftChange={setValue} />;
}

export function NewLetterScreen(): ReactElement {
  const { classId } = useActiveClass();
  return <LetterDraftLoader key={classId} classId={classId} />;
}
