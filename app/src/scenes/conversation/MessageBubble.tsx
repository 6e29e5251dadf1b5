import type {ChatMessage} from '@pinnie/contract/chat';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {Touchable, type TouchableProps} from '../../components/Touchable';
import {MIN_TARGET_SIZE} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {useMessageMenu} from './useMessageMenu';

function MenuBubble({message, ...props}: TouchableProps & {message: ChatMessage}) {
  const openMenu = useMessageMenu(message);
  return (
    <Touchable
      accessibilityHint="Shows the option to delete this message"
      onPress={openMenu}
      onLongPress={openMenu}
      {...props}
    />
  );
}

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  canDelete: boolean;
}

export function MessageBubble({message, isOwn, canDelete}: MessageBubbleProps) {
  const styles = useStyles();
  const style = [styles.bubble, isOwn ? styles.own : styles.received];
  const body = (
    <Text color={isOwn ? 'onFill' : 'text'} selectable={canDelete ? undefined : true}>
      {message.body}
    </Text>
  );
  return canDelete ? (
    <MenuBubble message={message} style={style}>
      {body}
    </MenuBubble>
  ) : (
    <View style={style}>{body}</View>
  );
}

const useStyles = createThemedStyles(palette => ({
  bubble: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 11,
    borderRadius: 20,
  },
  own: {borderBottomRightRadius: 6, backgroundColor: palette.primaryFill},
  received: {borderBottomLeftRadius: 6, backgroundColor: palette.card},
}));
