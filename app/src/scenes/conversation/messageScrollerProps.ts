import type {ChatMessage} from '@pinnie/contract/chat';
import type {ReactElement, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

/** Within this distance of the end, the list follows new messages. Beyond it, it keeps its position. */
export const AUTOSCROLL_THRESHOLD = 80;

export interface MessageScrollerHandle {
  scrollToEnd(): void;
}

export interface MessageScrollerProps {
  ref: Ref<MessageScrollerHandle>;
  /** Oldest first. */
  messages: ChatMessage[];
  /** The message to show at the top on mount. Without it, the list opens at its end. */
  initialMessage: ChatMessage | undefined;
  /** Content above the oldest message. */
  header: ReactElement | null;
  contentContainerStyle: StyleProp<ViewStyle>;
  renderMessage(message: ChatMessage, index: number): ReactElement;
  onStartReached(): void;
  onIsAtEndChange(isAtEnd: boolean): void;
}
