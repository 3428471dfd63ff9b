import Copy from 'lucide-react-native/icons/copy';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/common/Button';
import { HStack } from '@/components/common/Stack';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { formatInviteCode } from '@/domain/inviteCode';
import { useActiveClass, useSchool } from '@/stores/classes';
import { useClassRequests } from '@/stores/classRequests';
import { useSession } from '@/stores/session';
import { CodeCard } from '../../classes/CodeCard';
import { RegenerateCodeRow } from '../../classes/RegenerateCodeRow';
import { useTextSharing } from '../../shell/useTextSharing';
import { LinkedClassesSection } from './LinkedClassesSection';
import { LinkSchoolSheet } from './LinkSchoolSheet';
import { PendingSchoolScreen } from './PendingSchoolScreen';

function SchoolCodeCard({ schoolName, code }: { schoolName: string; code: string }): ReactElement {
  const { t } = useTranslation();
  const { shareText, copyText } = useTextSharing();
  const message = t('classSettings.school.shareMessage', { schoolName, code: formatInviteCode(code) });
  return (
    <CodeCard headline={t('classSettings.school.codeHeadline')} code={code}>
      <HStack>
        <Button icon={Share2} label={t('classSettings.school.share')} onPress={() => shareText(message)} fills />
        <IconButton variant="outline" icon={Copy} label={t('classes.copyCode')} onPress={() => copyText(code)} />
      </HStack>
    </CodeCard>
  );
}

export function SchoolLinkScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useSession();
  const school = useSchool(useActiveClass().schoolClass.schoolId);
  const { regenerateSchoolCode } = useClassRequests();
  const [isEnteringCode, setIsEnteringCode] = useState(false);

  if (!school?.schoolCode) {
    return <PendingSchoolScreen title={t('classSettings.school.title')} />;
  }
  const footer = (
    <ActionBar>
      <BackButton />
      <Button
        variant="outline"
        icon={KeyRound}
        label={t('classSettings.school.enterCode')}
        onPress={() => setIsEnteringCode(true)}
        fills
      />
    </ActionBar>
  );
  return (
    <Screen title={t('classSettings.school.title')} caption={school.name} footer={footer} isNarrow>
      <ScrollContent onRefresh={sync.synchronizeScopes}>
        <SchoolCodeCard schoolName={school.name} code={school.schoolCode} />
        <RegenerateCodeRow
          confirmationMessage={t('classSettings.school.regenerateMessage')}
          onRegenerate={regenerateSchoolCode}
        />
        <LinkedClassesSection />
      </ScrollContent>
      {isEnteringCode && <LinkSchoolSheet onClose={() => setIsEnteringCode(false)} />}
    </Screen>
  );
}
