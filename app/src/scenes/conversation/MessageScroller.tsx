import type {ChatMessage} from '@pinnie/contract/chat';
import {useImperativeHandle, useMemo, useRef, useState} from 'react';
import {FlatList} from 'react-native';
import {AUTOSCROLL_THRESHOLD, type MessageScrollerProps} from './messageScrollerProps';

const MIN_INITIAL_ROW_COUNT = 16;

/** A list that is anchored at its bottom edge, where the latest message is. */
export function MessageScroller({
  ref,
  messages,
  initialMessage,
  header,
  contentContainerStyle,
  renderMessage,
  onStartReached,
  onIsAtEndChange,
}: MessageScrollerProps) {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const isLaidOut = useRef(false);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);
  // The list can scroll only to a row that it has rendered and measured.
  const [initialRowCount] = useState(
    () => newestFirst.findIndex(message => message === initialMessage) + 1,
  );

  useImperativeHandle(ref, () => ({
    scrollToEnd: () => listRef.current?.scrollToOffset({offset: 0, animated: false}),
  }));

  function scrollToInitialMessage() {
    if (initialMessage) {
      listRef.current?.scrollToItem({item: initialMessage, viewPosition: 1, animated: false});
    }
  }

  function handleLayout() {
    if (!isLaidOut.current) {
      isLaidOut.current = true;
      scrollToInitialMessage();
    }
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      role="log"
      aria-label="Messages"
      data={newestFirst}
      renderItem={({item, index}) => renderMessage(item, messages.length - 1 - index)}
      ListFooterComponent={header}
      onLayout={handleLayout}
      onScrollToIndexFailed={() => requestAnimationFrame(scrollToInitialMessage)}
      onEndReached={onStartReached}
      onScroll={({nativeEvent}) =>
        onIsAtEndChange(nativeEvent.contentOffset.y <= AUTOSCROLL_THRESHOLD)
      }
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
      }}
      initialNumToRender={Math.max(MIN_INITIAL_ROW_COUNT, initialRowCount)}
      windowSize={9}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentContainerStyle}
    />
  );
}
