import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListCell } from '@/components/ui/listCell/ListCell';
import { ROW_GAP } from '@/constants/layout';
import type { ChatEntry, MessageContent } from '@/domain/chatEntries';
import { loadChatPage } from '@/stores/chat';
import { useActiveClass, useMemberName } from '@/stores/classes';
import { useIsOnline } from '@/stores/records';
import { useSession } from '@/stores/session';
import { useAsyncAction } from '../../shell/useAsyncAction';
import { FailureNotice } from './FailureNotice';
import { HistoryHeader } from './HistoryHeader';
import { JumpButton } from './JumpButton';
import { MessageBubble } from './MessageBubble';
import { ReadMarkerEffect } from './ReadMarkerEffect';
import { Separator } from './Separator';
import { useReadingPosition } from './useReadingPosition';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.15,
  // An animation that is still running when the next message arrives would count as scrolling away from the bottom.
  animateAutoScrollToBottom: false,
};
// A delayed report could name an entry that has been deleted in the meantime.
const VIEWABILITY = { minimumViewTime: 0 };
// Most visits never scroll, so opening the chat mounts little more than the visible messages.
const DRAW_DISTANCE_AT_END = 100;
const DRAW_DISTANCE_IN_HISTORY = 500;
// More than 1, because an incoming message is below the viewport until the list has scrolled.
const HISTORY_MIN_MESSAGE_COUNT = 3;

interface MessageListProps {
  entries: ChatEntry[];
  previousPageCursor: string | undefined;
  isSending: boolean;
  onSelect: (messageId: string) => void;
  onRetry: (message: MessageContent) => void;
}

export const MessageList = memo(function MessageList({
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
  const getMemberName = useMemberName();
  const position = useReadingPosition(entries);
  const isInHistory = position.messageCountBelow >= HISTORY_MIN_MESSAGE_COUNT;
  const listRef = useRef<FlashListRef<ChatEntry>>(null);
  const paging = useAsyncAction(() => loadChatPage(session, classId, previousPageCursor));

  useEffect(() => {
    if (isSending) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }, [isSending]);

  function renderEntry(entry: ChatEntry): ReactElement {
    if (entry.type === 'separator') {
      return <Separator {...entry} />;
    }
    const authorName = getMemberName(entry.authorId) ?? t('chat.formerMember');
    return (
      <>
        <MessageBubble
          {...entry}
          authorName={authorName}
          isOwn={entry.authorId === session.userId}
          onSelect={onSelect}
        />
        {entry.delivery === 'failed' && <FailureNotice onRetry={() => onRetry(entry)} />}
      </>
    );
  }

  return (
    <>
      <ReadMarkerEffect sequence={position.lastVisibleSequence} />
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={({ id }) => id}
        getItemType={({ type }) => type}
        renderItem={({ item }) => <View style={styles.entry}>{renderEntry(item)}</View>}
        CellRendererComponent={ListCell}
        drawDistance={isInHistory ? DRAW_DISTANCE_IN_HISTORY : DRAW_DISTANCE_AT_END}
        ListHeaderComponent={<HistoryHeader paging={previousPageCursor === undefined ? undefined : paging} />}
        initialScrollIndex={position.initialScrollIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={() => previousPageCursor !== undefined && isOnline && paging.run()}
        onStartReachedThreshold={1}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={position.onViewableItemsChanged}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {isInHistory && <JumpButton onPress={() => listRef.current?.scrollToEnd({ animated: false })} />}
    </>
  );
});

const styles = StyleSheet.create({ entry: { paddingBottom: ROW_GAP } });
