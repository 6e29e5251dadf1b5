import close from '@iconify-icons/mdi/close';
import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Row} from '../Flex';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {Overlay} from './Overlay';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
}

export function Sheet({title, onClose, children}: SheetProps) {
  return (
    <Overlay label={title} placement="bottom" onClose={onClose}>
      <Row gap={16}>
        <Text role="heading" aria-level={2} variant="heading" grow>
          {title}
        </Text>
        <IconButton
          icon={close}
          label="Close"
          variant="plain"
          onPress={onClose}
          style={styles.closeButton}
        />
      </Row>
      {children}
    </Overlay>
  );
}

const styles = StyleSheet.create({closeButton: {margin: -10}});
