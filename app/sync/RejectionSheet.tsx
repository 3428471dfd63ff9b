import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ErrorText } from '@/components/common/ErrorText';
import { ValueRow } from '@/components/common/FormRow';
import { Sheet } from '@/components/common/Sheet';
import { useServices } from '@/stores/services';
import { translateErrorCode } from '../shell/errorMessages';
import { useSheetAction } from '../shell/useSheetAction';
import type { FieldDescription } from './recordDescriber';

interface RejectionSheetProps {
  rejectionCode: string | undefined;
  fields: FieldDescription[];
  onDiscard: () => void;
  onClose: () => void;
}

/** Says why the server rejected a change, and keeps the user's text until they discard it. */
export function RejectionSheet({ rejectionCode, fields, onDiscard, onClose }: RejectionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { textSharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const copyAction = useSheetAction(async () => {
    await textSharing.copyText(fields.map(({ label, text }) => `${label}: ${text}`).join('\n'));
    setIsCopied(true);
  });

  const actions = (
    <>
      <ErrorText message={copyAction.errorMessage} />
      {fields.length > 0 && (
        <Button
          label={t(isCopied ? 'common.copied' : 'sync.copyText')}
          icon={isCopied ? Check : Copy}
          onPress={copyAction.run}
        />
      )}
      <Button label={t('sync.discardChange')} variant="danger" onPress={onDiscard} />
    </>
  );
  return (
    <Sheet
      title={t('sync.rejectedTitle')}
      description={translateErrorCode(rejectionCode)}
      onClose={onClose}
      actions={actions}
    >
      {fields.map(({ label, text }) => (
        <ValueRow key={label} label={label} value={text} />
      ))}
    </Sheet>
  );
}
