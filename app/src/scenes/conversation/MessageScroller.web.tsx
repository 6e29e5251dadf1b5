import {useImperativeHandle, useLayoutEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View, type NativeScrollEvent} from 'react-native';
import {AUTOSCROLL_THRESHOLD, type MessageScrollerProps} from './messageScrollerProps';

/**
 * Anchors the list at its bottom edge with `column-reverse`. An inverted list would also reverse
 * the order for screen readers, text selection and the scrolling keys.
 */
export function MessageScroller({ref, messages, initialMessage, ...props}: MessageScrollerProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const initialRowRef = useRef<View & HTMLElement>(null);

  useImperativeHandle(ref, () => ({
    scrollToEnd: () => scrollViewRef.current?.scrollTo({y: 0, animated: false}),
  }));
  useLayoutEffect(() => {
    initialRowRef.current?.scrollIntoView({block: 'nearest'});
  }, []);

  // `contentOffset.y` is 0 at the end, and negative above it.
  function handleScroll({contentOffset, contentSize, layoutMeasurement}: NativeScrollEvent) {
    const distanceToStart = contentSize.height - layoutMeasurement.height + contentOffset.y;
    props.onIsAtEndChange(-contentOffset.y <= AUTOSCROLL_THRESHOLD);
    if (distanceToStart < layoutMeasurement.height) {
      props.onStartReached();
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      scrollEventThrottle={50}
      onScroll={({nativeEvent}) => handleScroll(nativeEvent)}
      style={styles.scroller}
      contentContainerStyle={props.contentContainerStyle}>
      {props.header}
      {messages.map((message, index) => (
        <View key={message.id} ref={message === initialMessage ? initialRowRef : undefined}>
          {props.renderMessage(message, index)}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({scroller: {flexDirection: 'column-reverse'}});
