import { useNavigation } from '@react-navigation/native';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Section } from '@/components/ui/Section';
import { useActiveClass } from '@/stores/classes';
import { useSession } from '@/stores/session';
import { ClassCard } from './ClassCard';
import { DeleteClassButton } from './DeleteClassButton';
import { LeaveClassButton } from './LeaveClassButton';
import { useMemberSummary } from './members/useMemberSummary';
import { ResponsibilitiesSection } from './responsibilities/ResponsibilitiesSection';
import { useOtherLinkedClasses } from './school/useOtherLinkedClasses';

function PeopleSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, schoolClass } = useActiveClass();
  const memberSummary = useMemberSummary();
  const inviteSubtitle = t(role === 'admin' ? 'classSettings.inviteSubtitle' : 'classes.inviteSubtitle');
  return (
    <Section title={t('classSettings.people')}>
      <Row
        icon={Users}
        title={t('classSettings.members')}
        subtitle={memberSummary}
        onPress={() => navigation.navigate('Members')}
      />
      {role !== 'parent' && (
        <Row
          icon={UserPlus}
          title={t('classSettings.invite')}
          subtitle={schoolClass.joiningClosed ? t('classSettings.joiningClosed') : inviteSubtitle}
          onPress={() => navigation.navigate('ShareInvite')}
        />
      )}
    </Section>
  );
}

function SchoolSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const names = useOtherLinkedClasses()
    .map(({ name }) => name)
    .join(', ');
  return (
    <Section title={t('classes.school')}>
      <Row
        icon={Link}
        title={t('classSettings.school.title')}
        subtitle={names ? t('classSettings.school.linkedWith', { names }) : t('classSettings.school.subtitle')}
        onPress={() => navigation.navigate('SchoolLink')}
      />
      <Row
        icon={CalendarSync}
        title={t('classSettings.newYear.title')}
        subtitle={t('classSettings.newYear.subtitle')}
        onPress={() => navigation.navigate('NewSchoolYear')}
      />
    </Section>
  );
}

export function ClassSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useSession();
  const { role } = useActiveClass();
  const isAdmin = role === 'admin';

  const footer = (
    <ActionBar>
      <BackButton />
      {isAdmin && (
        <Button icon={Pencil} label={t('classSettings.edit')} onPress={() => navigation.navigate('EditClass')} fills />
      )}
    </ActionBar>
  );
  return (
    <Screen title={t('classSettings.title')} caption={t(`classSettings.ownRole.${role}`)} footer={footer} isNarrow>
      <ScrollContent onRefresh={sync.synchronizeScopes}>
        <ClassCard />
        <PeopleSection />
        {role !== 'parent' && <ResponsibilitiesSection />}
        {isAdmin && <SchoolSection />}
        <Section title={t(isAdmin ? 'classSettings.leaveOrDelete' : 'classSettings.membership')}>
          <LeaveClassButton />
          {isAdmin && <DeleteClassButton />}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
