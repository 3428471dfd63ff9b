import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/common/Button';
import { ActionBar } from '@/components/ui/ActionBar';
import { BackButton } from '@/components/ui/BackButton';
import { NoSearchResults } from '@/components/ui/EmptyState';
import { Hint } from '@/components/ui/Hint';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/Section';
import { SectionedList, type ListSection } from '@/components/ui/SectionedList';
import { groupItems } from '@/domain/grouping';
import { searchItems } from '@/domain/search';
import { joinPhrases } from '@/locales/joinPhrases';
import type { Schemas } from '@/services/api/types';
import { useActiveClass } from '@/stores/classes';
import { useSortedMembers } from '@/stores/members';
import { useSession } from '@/stores/session';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { useMemberSummary } from './useMemberSummary';

type Member = Schemas['Member'];

const GROUPS = ['admin', 'member', 'parent', 'removed'] as const;

function useMemberSections(members: Member[]): ListSection<Member>[] {
  const { t } = useTranslation();
  const membersByGroup = groupItems(members, ({ role, status }) => (status === 'removed' ? status : role));
  return GROUPS.map((key) => {
    const items = membersByGroup.get(key) ?? [];
    return {
      key,
      items,
      header: <SectionHeader title={t(`classSettings.groups.${key}`)} note={String(items.length)} />,
    };
  });
}

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useSession();
  const { role, schoolClass } = useActiveClass();
  const memberSummary = useMemberSummary();
  const [query, setQuery] = useState('');
  const [selectedId, setSelectedId] = useState<string>();
  const members = useSortedMembers().filter(({ status }) => status !== 'left');
  const sections = useMemberSections(
    searchItems(members, query, ({ displayName }) => ({ title: displayName, body: '' })),
  );
  const selectedMember = members.find(({ id }) => id === selectedId);
  const isAdmin = role === 'admin';

  function openMember({ id }: Member): void {
    Keyboard.dismiss();
    setSelectedId(id);
  }

  const footer = (
    <ActionBar>
      <BackButton />
      <SearchField value={query} onChangeText={setQuery} />
      {role !== 'parent' && (
        <IconButton
          variant="primary"
          icon={UserPlus}
          label={t('classSettings.invite')}
          onPress={() => navigation.navigate('ShareInvite')}
        />
      )}
    </ActionBar>
  );
  return (
    <Screen
      title={t('classSettings.members')}
      caption={joinPhrases(schoolClass.name, memberSummary)}
      footer={footer}
      isNarrow
    >
      {role === 'parent' && <Hint text={t('classSettings.parentVisibilityHint')} />}
      <SectionedList
        sections={sections}
        renderItem={(member) => <MemberRow member={member} onPress={isAdmin ? () => openMember(member) : undefined} />}
        scrollResetKey={query}
        emptyState={<NoSearchResults query={query} />}
        onRefresh={sync.synchronizeScopes}
      />
      {isAdmin && selectedMember && <MemberSheet member={selectedMember} onClose={() => setSelectedId(undefined)} />}
    </Screen>
  );
}
