import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {MIN_TARGET_SIZE, READABLE_WIDTH} from '../styles/layout';
import {createThemedStyles} from '../styles/theme';
import type {ChoiceProps} from './choices';
import {Text} from './Text';
import {Touchable} from './Touchable';

export function TabStrip<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const scrollOffset = Math.max(0, (tabCenters[value] ?? 0) - viewportWidth / 2);

  useEffect(() => {
    scrollRef.current?.scrollTo({x: scrollOffset, animated: false});
  }, [scrollOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onLayout={({nativeEvent}) => setViewportWidth(nativeEvent.layout.width)}
      showsHorizontalScrollIndicator={false}
      style={READABLE_WIDTH}
      contentContainerStyle={styles.content}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {choices.map(choice => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="tab"
              aria-selected={isSelected}
              onLayout={({nativeEvent: {layout}}) =>
                setTabCenters(centers => ({
                  ...centers,
                  [choice.value]: layout.x + layout.width / 2,
                }))
              }
              onPress={() => onChange(choice.value)}
              style={[styles.tab, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'primary' : 'muted'}>
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(palette => ({
  content: {flexGrow: 1},
  tabs: {flexGrow: 1, flexDirection: 'row', paddingHorizontal: 8},
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
    borderBottomWidth: 3,
    borderColor: palette.transparent,
  },
  selected: {borderColor: palette.primary},
}));
