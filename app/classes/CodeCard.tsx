import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { formatInviteCode } from '@/domain/inviteCode';

/** Shows an invite or school code, large enough to read aloud, above its actions. */
export function CodeCard({
  headline,
  code,
  children,
}: {
  headline: string;
  code: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <Text weight="medium" align="center">
        {headline}
      </Text>
      <Text variant="display" align="center" selectable style={styles.code}>
        {formatInviteCode(code)}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ code: { fontSize: 32, lineHeight: 38, letterSpacing: 4 } });
