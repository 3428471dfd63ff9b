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
  /** Names the child and the class instead of the status, for a list across classes. */
  showsClass?: boolean;
}

export function ReceivedLetterRow({ letter, isSelected, showsClass, onOpen }: ReceivedLetterRowProps): ReactElement {
  const { id, classId, title, sentAt, needsConfirm, isOpen, receipt } = letter;
  const { t } = useTranslation();
  const date = useDateFormat()(sentAt, 'shortDay');
  const className = useUserClass(classId)?.schoolClass.name;
  const childLabel = useChildLabel(classId);
  const status = needsConfirm && t(isOpen ? 'letters.pleaseConfirm' : 'letters.confirmed');
  const completeIcon = needsConfirm ? MailCheck : MailOpen;
  return (
    <Row
      icon={isOpen ? Mail : completeIcon}
      title={title}
      subtitle={
        showsClass ? joinPhrases(childLabel, className, date) : joinPhrases(!receipt && t('letters.new'), date, status)
      }
      isSelected={isSelected}
      onPress={() => onOpen(id)}
    />
  );
}
