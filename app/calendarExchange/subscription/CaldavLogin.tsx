import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Section } from '@/components/ui/Section';
import type { Schemas } from '@/services/api/types';
import { useTextSharing } from '../../shell/useTextSharing';

const LOGIN_FIELDS = ['url', 'username', 'password'] as const;

export function CaldavLogin({ login }: { login: Schemas['CalendarSubscription']['caldav'] }): ReactElement {
  const { t } = useTranslation();
  const { copyText } = useTextSharing();
  return (
    <Section title={t('calendarExchange.caldav.title')} note={t('calendarExchange.caldav.readOnly')}>
      {LOGIN_FIELDS.map((field) => {
        const name = t(`calendarExchange.caldav.${field}`);
        const label = t('calendarExchange.caldav.copy', { name });
        const copyButton = (
          <IconButton variant="plain" icon={Copy} label={label} onPress={() => copyText(login[field])} />
        );
        return <Row key={field} title={name} subtitle={login[field]} trailingControl={copyButton} />;
      })}
    </Section>
  );
}
