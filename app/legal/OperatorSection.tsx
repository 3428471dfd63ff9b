import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { Section } from '@/components/ui/Section';
import { unwrapData } from '@/services/api/apiClient';
import { usePublicApi } from '@/stores/services';
import { RequestStatusRow } from '../shell/RequestStatusRow';
import { useRequest } from '../shell/useRequest';

export function OperatorSection(): ReactElement {
  const { t } = useTranslation();
  const api = usePublicApi();
  const request = useRequest('operator', () => unwrapData(api.GET('/operator')));
  const operator = request.data;
  return (
    <Section title={t('legal.operator')}>
      <RequestStatusRow request={request} />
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
