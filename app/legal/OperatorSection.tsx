import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { EmptyRow } from '@/components/ui/EmptyRow';
import { Section } from '@/components/ui/Section';
import { unwrapData } from '@/services/api/apiClient';
import { usePublicApi } from '@/stores/services';
import { getErrorMessage } from '../shell/errorMessages';
import { useRequest } from '../shell/useRequest';

export function OperatorSection(): ReactElement {
  const { t } = useTranslation();
  const api = usePublicApi();
  const { data: operator, error, isLoading, retry } = useRequest('operator', () => unwrapData(api.GET('/operator')));
  return (
    <Section title={t('legal.operator')}>
      {isLoading && <Spinner />}
      {error !== undefined && (
        <EmptyRow
          icon={CloudOff}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {operator && (
        <Card>
          <Text weight="medium" selectable>
            {operator.name}
          </Text>
          <Text selectable>{operator.postalAddress}</Text>
          <Text selectable>{operator.email}</Text>
        </Card>
      )}
    </Section>
  );
}
