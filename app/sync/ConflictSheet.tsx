import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ValueRow } from '@/components/common/FormRow';
import { Sheet } from '@/components/common/Sheet';
import { Hint } from '@/components/ui/Hint';
import { Section } from '@/components/ui/Section';
import { useSyncState } from '@/stores/records';
import { useSession } from '@/stores/session';
import { selectRecordsById } from '@/stores/sync/selectors';
import type { Fields, RecordDescriber } from './recordDescriber';

interface ConflictSheetProps {
  describer: RecordDescriber;
  currentRecord: Fields;
  /** The fields that the user changed. */
  changes: Fields;
  /** True when the user's change was to delete the record. */
  isDeletion?: boolean;
  isApplying?: boolean;
  /** Shown below the fields. */
  hint?: string;
  onApply: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

function useEditorName({ classId, updatedBy }: Fields): string {
  const { t } = useTranslation();
  const { userId } = useSession();
  const member = useSyncState(
    (state) => selectRecordsById(state.scopes, 'members', String(classId))[String(updatedBy)],
  );
  if (updatedBy === userId) {
    return t('sync.otherDevice');
  }
  return member && !member.deleted ? member.displayName : t('sync.someone');
}

/** Shows the other person's and the user's values side by side, and offers to reapply the user's. */
export function ConflictSheet({
  describer,
  currentRecord,
  changes,
  isDeletion,
  isApplying,
  hint,
  onApply,
  onDiscard,
  onClose,
}: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const name = useEditorName(currentRecord);
  const ownName = t(currentRecord.updatedBy === useSession().userId ? 'sync.thisDevice' : 'sync.you');
  const editKey = currentRecord.deleted ? 'sync.conflictDeletedBy' : 'sync.conflictChangedBy';
  const description = t(isDeletion ? 'sync.conflictWithDeletion' : editKey, {
    name,
    title: String(currentRecord[describer.titleField]),
  });

  const actions = (
    <>
      <Button label={t(isDeletion ? 'sync.deleteAnyway' : 'sync.applyMine')} onPress={onApply} isLoading={isApplying} />
      <Button label={t('sync.keepTheirs')} variant="outline" onPress={onDiscard} />
    </>
  );
  return (
    <Sheet title={t('common.errors.version_conflict')} description={description} onClose={onClose} actions={actions}>
      {Object.keys(changes).map((field) => {
        const currentValue = describer.describeField(field, currentRecord);
        const ownValue = describer.describeField(field, { ...currentRecord, ...changes });
        return (
          currentValue &&
          ownValue && (
            <Section key={field} title={ownValue.label}>
              <ValueRow label={name} value={currentValue.text || t('sync.emptyValue')} />
              <ValueRow label={ownName} value={ownValue.text || t('sync.emptyValue')} />
            </Section>
          )
        );
      })}
      {!isDeletion && <Hint text={hint ?? t('sync.otherFieldsStay')} />}
    </Sheet>
  );
}
