import sendIcon from '@iconify-icons/mdi/send';
import type {Channel} from '@pinnie/contract/chat';
import {LIMITS} from '@pinnie/contract/limits';
import {formatCount} from '@pinnie/contract/wording';
import {nanoid} from '@reduxjs/toolkit';
import {useLayoutEffect, useRef, useState} from 'react';
import {Row} from '../../components/Flex';
import {Input} from '../../components/forms/Input';
import {useDiscardGuard} from '../../components/forms/useDiscardGuard';
import {useSave} from '../../components/forms/useSave';
import {IconButton} from '../../components/IconButton';
import {Footer} from '../../components/screen/Footer';
import {Text} from '../../components/Text';
import {useIsOffline} from '../../redux/hooks';
import {useSendMessageMutation} from '../../repositories/conversations';
import {MIN_TARGET_SIZE} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {useComposerInputProps} from './useComposerInputProps';

const MAX_INPUT_HEIGHT = 132;
// A longer channel name would wrap the placeholder on a 320-point screen.
const MAX_PLACEHOLDER_NAME_LENGTH = 16;

export function Composer({channel, onSent}: {channel: Channel; onSent(): void}) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [sendMessage] = useSendMessageMutation();
  const [draft, setDraft] = useState('');
  // The server may have stored a message whose send failed, so a retry reuses its `requestId`.
  const unacknowledgedRequestIds = useRef(new Map<string, string>());
  // The toast's Retry outlives the render that created it, and must send the current draft.
  const draftRef = useRef(draft);
  useLayoutEffect(() => {
    draftRef.current = draft;
  }, [draft]);

  const [sendDraft, isSending] = useSave(async () => {
    const text = draftRef.current;
    const body = text.trim();
    const requestId = unacknowledgedRequestIds.current.get(body) ?? nanoid();
    unacknowledgedRequestIds.current.set(body, requestId);
    await sendMessage({channelId: channel.id, body, requestId}).unwrap();
    unacknowledgedRequestIds.current.clear();
    // Keeps what was typed while the request was pending.
    setDraft(latest => (latest.startsWith(text) ? latest.slice(text.length) : latest));
    onSent();
  });

  const draftLength = draft.trim().length;
  const excessLength = draftLength - LIMITS.messageLength;
  const canSend = draftLength > 0 && excessLength <= 0 && !isSending;

  function submitDraft() {
    if (canSend && !isOffline) {
      sendDraft();
    }
  }

  const platformInputProps = useComposerInputProps(draft, submitDraft);
  useDiscardGuard(draftLength > 0 && !isSending, {
    title: 'Discard your message?',
    message: "What you typed hasn't been sent.",
  });

  return (
    <Footer>
      {excessLength > 0 && (
        <Text role="alert" variant="caption" color="danger">
          Your message is {formatCount(excessLength, 'character')} too long.
        </Text>
      )}
      <Row gap={8} align="flex-end">
        <Input
          multiline
          aria-label="Message"
          placeholder={
            channel.name.length > MAX_PLACEHOLDER_NAME_LENGTH
              ? 'Message'
              : `Message ${channel.name}`
          }
          value={draft}
          onChangeText={setDraft}
          isInvalid={excessLength > 0}
          boxStyle={styles.inputBox}
          style={styles.input}
          {...platformInputProps}
        />
        <IconButton
          writes
          icon={sendIcon}
          label="Send"
          variant="primary"
          disabled={!canSend}
          onPress={submitDraft}
        />
      </Row>
    </Footer>
  );
}

const useStyles = createThemedStyles(palette => ({
  inputBox: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 16,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: palette.background,
  },
  input: {minHeight: 0, maxHeight: MAX_INPUT_HEIGHT, paddingVertical: 10, lineHeight: 22},
}));
