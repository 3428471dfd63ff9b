import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ROW_GAP } from '@/constants/layout';
import type { ChatEntry, MessageContent } from '@/domain/chatEntries';
import { joinPhrases } from '@/locales/joinPhrases';
import { advanceReadMarker, loadChatPage, useUnreadChatCount } from '@/stores/chat';
import { useActiveClass } from '@/stores/classes';
import { useIsOnline } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { FailureNotice } from './FailureNotice';
import { HistoryHeader } from './HistoryHeader';
import { MessageBubble } from './MessageBubble';
import { Separator } from './Separator';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.15,
  // An animation that is still running when the next message arrives would count as scrolling away from the bottom.
  animateAutoScrollToBottom: false,
};
// A delayed report could name an entry that has been deleted in the meantime.
const VIEWABILITY = { minimumViewTime: 0 };
const JUMP_BUTTON_MIN_ENTRY_COUNT = 3;

interface MessageListProps {
  entries: ChatEntry[];
  previousPageCursor: string | undefined;
  isSending: boolean;
  onSelect: (messageId: string) => void;
  onRetry: (message: MessageContent) => void;
}

function getSequence(entry: ChatEntry): number {
  return (entry.type === 'message' && entry.sequence) || 0;
}

function findMarkerIndex(entries: ChatEntry[]): number | undefined {
  const index = entries.findIndex((entry) => entry.type === 'separator' && entry.newCount !== undefined);
  return index === -1 ? undefined : index;
}

export function MessageList({
  entries,
  previousPageCursor,
  isSending,
  onSelect,
  onRetry,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { classId } = useActiveClass();
  const isOnline = useIsOnline();
  const isVisible = useIsScreenVisible();
  const unreadCount = useUnreadChatCount();
  const listRef = useRef<FlashListRef<ChatEntry>>(null);
  const [initialScrollIndex] = useState(() => findMarkerIndex(entries));
  const [lastVisibleSequence, setLastVisibleSequence] = useState<number>();
  const paging = useAsyncAction(() => loadChatPage(session, classId, previousPageCursor));

  useEffect(() => {
    if (isVisible && lastVisibleSequence !== undefined) {
      advanceReadMarker(classId, lastVisibleSequence);
    }
  }, [classId, isVisible, lastVisibleSequence]);

  useEffect(() => {
    if (isSending) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [isSending]);

  function handleViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<ChatEntry>[] }): void {
    setLastVisibleSequence(Math.max(0, ...viewableItems.map(({ item }) => getSequence(item))) || undefined);
  }

  const entryCountBelow = entries.filter((entry) => getSequence(entry) > (lastVisibleSequence ?? Infinity)).length;
  return (
    <>
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item: entry }) => (
          <View style={styles.entry}>
            {entry.type === 'separator' ? <Separator {...entry} /> : <MessageBubble {...entry} onSelect={onSelect} />}
            {entry.type === 'message' && entry.delivery === 'failed' && (
              <FailureNotice onRetry={() => onRetry(entry)} />
            )}
          </View>
        )}
        ListHeaderComponent={<HistoryHeader paging={previousPageCursor === undefined ? undefined : paging} />}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={() => previousPageCursor !== undefined && isOnline && paging.run()}
        onStartReachedThreshold={1}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={handleViewableItemsChanged}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {entryCountBelow >= JUMP_BUTTON_MIN_ENTRY_COUNT && (
        <View style={styles.jumpButton}>
          <Button
            variant="surface"
            icon={ArrowDown}
            label={joinPhrases(t('chat.jumpToLatest'), unreadCount > 0 && t('chat.newCount', { count: unreadCount }))}
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
            isCompact
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ entry: { paddingBottom: ROW_GAP }, jumpButton: { paddingVertical: ROW_GAP } });
