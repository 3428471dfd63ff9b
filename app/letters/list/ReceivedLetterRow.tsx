import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Row';
import { joinPhrases } from '@/locales/joinPhrases';
import { useDateFormat } from '@/locales/useDateFormat';
import { useUserClass } from '@/stores/classes';
import { useChildLabel, type ReceivedLetter } from '@/stores/letters';
import type { LetterRowProps } from './types';

interface ReceivedLetterRowProps extends LetterRowProps<ReceivedLetter> {
  /** Names the child and the class, for a list across classes. */
  showsClass: boolean;
  /** For a section whose title states the status. */
  hidesStatus?: boolean;
}

export function ReceivedLetterRow({
  letter,
  isSelected,
  showsClass,
  hidesStatus,
  onOpen,
}: ReceivedLetterRowProps): ReactElement {
  const { id, classId, title, sentAt, needsConfirm, isOpen } = letter;
  const { t } = useTranslation();
  const date = useDateFormat()(sentAt, 'shortDay');
  const className = useUserClass(classId)?.schoolClass.name;
  const childLabel = useChildLabel(classId);
  const confirmationStatus = t(isOpen ? 'letters.pleaseConfirm' : 'letters.confirmed');
  const status = needsConfirm ? confirmationStatus : isOpen && t('letters.new');
  const completeIcon = needsConfirm ? MailCheck : MailOpen;
  return (
    <Row
      icon={isOpen ? Mail : completeIcon}
      title={title}
      subtitle={joinPhrases(showsClass && joinPhrases(childLabel, className), date, !hidesStatus && status)}
      isSelected={isSelected}
      onPress={() => onOpen(id)}
    />
  );
}
