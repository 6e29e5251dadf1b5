import {StatusBar} from 'expo-status-bar';
import {useState, type PropsWithChildren} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Circle, G, Path, Svg} from 'react-native-svg';
import {useIsWideWindow} from '../../styles/layout';
import {createThemedStyles, usePalette} from '../../styles/theme';
import {Row} from '../Flex';
import {Logo} from '../Logo';
import {useToastClearance} from '../overlays/ToastProvider';
import {Text} from '../Text';

const FULL_BRAND_HEIGHT = 230;
const COMPACT_BRAND_HEIGHT = 56;

function FieldMarkings() {
  const palette = usePalette();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 430">
        <G fill="none" stroke={palette.lineOnFill} strokeWidth={2} opacity={0.6}>
          <Circle cx={195} cy={215} r={160} />
          <Path d="M-800 215H35M355 215H1200M110 -400V28H280V-400M110 830V402H280V830" />
        </G>
      </Svg>
    </View>
  );
}

/** Renders the largest form of the brand that fits `availableHeight`. */
function Brand({availableHeight}: {availableHeight: number}) {
  if (availableHeight < COMPACT_BRAND_HEIGHT) {
    return null;
  }
  if (availableHeight < FULL_BRAND_HEIGHT) {
    return (
      <Row gap={4}>
        <Logo size={40} />
        <Text variant="numeralLarge" color="onFill">
          Pinnie
        </Text>
      </Row>
    );
  }
  return (
    <>
      <FieldMarkings />
      <Logo size={100} />
      <Text variant="numeralHuge" color="onFill">
        Pinnie
      </Text>
      <Text color="onFillMuted" align="center">
        Find a team. Follow the season.
      </Text>
    </>
  );
}

/** The frame of the screens that precede the tabs: the brand, and a short form. */
export function EntryScreen({title, children}: PropsWithChildren<{title: string}>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideWindow = useIsWideWindow();
  const [heroHeight, setHeroHeight] = useState(Infinity);
  const reportLayout = useToastClearance({isEnabled: !isWideWindow});
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, isWideWindow && styles.wideScreen]}>
      <StatusBar style="light" />
      <View
        style={[styles.hero, {paddingTop: insets.top}]}
        onLayout={({nativeEvent}) => setHeroHeight(nativeEvent.layout.height)}>
        <Brand availableHeight={heroHeight - insets.top} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        onLayout={reportLayout}
        style={isWideWindow ? [styles.widePanel, {marginRight: insets.right}] : styles.panel}
        contentContainerStyle={[
          styles.form,
          isWideWindow && styles.wideForm,
          {paddingBottom: insets.bottom + 24},
        ]}>
        <Text role="heading" aria-level={1} variant="title">
          {title}
        </Text>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: {flex: 1},
  wideScreen: {flexDirection: 'row'},
  // The hero takes only the space that the form and the keyboard leave.
  hero: {
    flex: 4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.scoreboard,
  },
  panel: {flexGrow: 1},
  widePanel: {flexGrow: 3, flexBasis: 0},
  form: {width: '100%', maxWidth: 440, alignSelf: 'center', gap: 16, padding: 24},
  wideForm: {flexGrow: 1, justifyContent: 'center'},
}));
