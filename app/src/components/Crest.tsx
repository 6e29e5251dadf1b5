import {StyleSheet, View} from 'react-native';
import {getIdentityColor} from '../styles/palette';
import {usePalette} from '../styles/theme';
import {getInitials} from '../utils/text';
import {Text} from './Text';

interface CrestProps {
  /** Null draws an empty outline, for a bracket side that is not known yet. */
  teamId: string | null;
  name: string;
  size?: number;
}

export function Crest({teamId, name, size = 40}: CrestProps) {
  const palette = usePalette();
  const shape = {width: size, height: size, borderRadius: size * 0.26};
  if (teamId === null) {
    return <View style={[styles.crest, styles.unknown, shape, {borderColor: palette.outline}]} />;
  }
  return (
    <View
      aria-hidden
      style={[
        styles.crest,
        shape,
        {backgroundColor: getIdentityColor(teamId), borderColor: palette.lineOnFill},
      ]}>
      <Text
        variant="numeral"
        color="onFill"
        allowFontScaling={false}
        style={{fontSize: size * 0.46, lineHeight: size * 0.56}}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  crest: {alignItems: 'center', justifyContent: 'center', borderWidth: 1},
  unknown: {borderStyle: 'dashed'},
});
