import type { Message } from '@tradesman/contract/api/messages';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { MessagePages } from '../../data/messages';
import { useUser } from '../../data/session';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Skeleton } from '../../ui/skeleton';
import { Stack } from '../../ui/stack';
import { space } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { DayHeading } from '../notifications/day-heading';
import { MessageBubble, useSayMessage } from './message-bubble';

interface MessageListProps {
  query: MessagePages;
  /** Newest first. */
  messages: Message[];
  otherName: string;
  emptyHint: string | undefined;
  /** Puts a flag beside each of the other party's messages. */
  onReport?: (messageId: string) => void;
}

/** Starts at the bottom with the newest, and pages upwards. */
export function MessageList({
  query,
  messages,
  otherName,
  emptyHint,
  onReport,
}: MessageListProps): ReactNode {
  const { t } = useTranslation(['messages', 'moderation']);
  const userId = useUser().id;
  const say = useSayMessage();
  const list = useRef<FlatList<Message>>(null);

  const [newest] = messages;
  const justSentId = newest?.senderId === userId ? newest.id : undefined;
  useAnnouncement(newest && !justSentId && !newest.read ? `${otherName}. ${say(newest)}` : null);
  useEffect(() => {
    if (justSentId) list.current?.scrollToOffset({ offset: 0 });
  }, [justSentId]);

  return (
    <>
      <Stack padX={4} padY={1}>
        <Loaded query={query}>
          {() => !newest && <EmptyState icon={MessageCircle} title={t('empty.title')} message={emptyHint} />}
        </Loaded>
      </Stack>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={t('title')}
        tabIndex={0}
        data={messages}
        renderItem={({ item, index }) => (
          <Stack padX={4} padY={1}>
            <DayHeading of={item} after={messages[index + 1]} align="center" />
            <Row gap={1}>
              <MessageBubble message={item} own={item.senderId === userId} otherName={otherName} />
              {onReport && item.senderId !== userId && (
                <IconButton
                  variant="danger"
                  icon={Flag}
                  label={t('moderation:report.message')}
                  onPress={() => onReport(item.id)}
                />
              )}
            </Row>
          </Stack>
        )}
        initialNumToRender={20}
        ListFooterComponent={query.isFetchingNextPage ? <Skeleton count={1} /> : null}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && void query.fetchNextPage()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingVertical: space(2) }}
      />
    </>
  );
}
