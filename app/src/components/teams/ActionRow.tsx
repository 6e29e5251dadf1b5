import type {ComponentProps} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Row} from '../Flex';
import {ListRow} from '../ListRow';

const MIN_CONTENT_WIDTH = 148;

/** A `ListRow` whose `actions` wrap onto a second line when the title would be too narrow. */
export function ActionRow({actions, ...rowProps}: ComponentProps<typeof ListRow>) {
  const {fontScale} = useWindowDimensions();
  return (
    <Row wrap justify="flex-end" style={styles.row}>
      <View style={[styles.content, {flexBasis: MIN_CONTENT_WIDTH * fontScale}]}>
        <ListRow trailing={null} {...rowProps} />
      </View>
      <Row gap={8} style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {columnGap: 8},
  content: {flexGrow: 1, flexShrink: 1},
  actions: {paddingVertical: 8},
});
