import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {formatOrdinal} from '../utils/standingsText';
import {Divider} from './Card';
import {Column, Row} from './Flex';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface StatTableRow {
  key: string;
  rank?: number;
  name: string;
  caption?: string;
  /** A crest or an avatar. */
  leading: ReactNode;
  /** One per heading. */
  values: (string | number)[];
  onPress?(): void;
}

interface StatTableProps {
  nameHeading: string;
  headings: string[];
  rows: StatTableRow[];
  /** The index of the column that is drawn in full color. */
  emphasizedIndex?: number;
}

const NAME_COLUMN_WIDTH = 120;
const MIN_COLUMN_WIDTH = 44;
const HEADING_CHARACTER_WIDTH = 6.5;

/** Names with a few columns of figures, for the inside of a card. It scrolls sideways if needed. */
export function StatTable({nameHeading, headings, rows, emphasizedIndex = 0}: StatTableProps) {
  const {fontScale} = useWindowDimensions();
  const widths = headings.map(
    heading =>
      Math.max(MIN_COLUMN_WIDTH, (heading.length + 1) * HEADING_CHARACTER_WIDTH) * fontScale,
  );
  const minWidth = widths.reduce((sum, width) => sum + width, NAME_COLUMN_WIDTH * fontScale);
  return (
    <ScrollView
      horizontal
      bounces={false}
      tabIndex={0}
      contentContainerStyle={[styles.scroller, {minWidth}]}>
      <View style={styles.table}>
        <Row aria-hidden>
          <Text variant="small" color="muted" grow>
            {nameHeading}
          </Text>
          {headings.map((heading, index) => (
            <Text
              key={heading}
              variant="small"
              color="muted"
              align="center"
              style={{width: widths[index]}}>
              {heading}
            </Text>
          ))}
        </Row>
        {rows.map(({key, rank, name, caption, leading, values, onPress}, rowIndex) => {
          const figures = values.map((value, index) => `${headings[index]} ${value}`);
          const label = [rank && formatOrdinal(rank), name, caption, ...figures]
            .filter(Boolean)
            .join(', ');
          const cells = (
            <>
              {rank !== undefined && (
                <Text variant="numeral" style={styles.rank}>
                  {rank}
                </Text>
              )}
              {leading}
              <Column grow style={styles.name}>
                <Text variant="bodyStrong">{name}</Text>
                {caption ? (
                  <Text variant="small" color="muted">
                    {caption}
                  </Text>
                ) : null}
              </Column>
              {values.map((value, index) => (
                <Text
                  key={headings[index]}
                  variant="numeral"
                  color={index === emphasizedIndex ? 'text' : 'muted'}
                  align="center"
                  style={{width: widths[index]}}>
                  {value}
                </Text>
              ))}
            </>
          );
          return (
            <View key={key}>
              {rowIndex > 0 && <Divider />}
              {onPress ? (
                <Touchable aria-label={label} onPress={onPress} style={styles.row}>
                  {cells}
                </Touchable>
              ) : (
                <View accessible role="group" aria-label={label} style={styles.row}>
                  {cells}
                </View>
              )}
            </View>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {width: '100%'},
  table: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center', minHeight: 48},
  rank: {minWidth: 24},
  name: {paddingLeft: 10, paddingVertical: 8},
});
