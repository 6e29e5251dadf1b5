import {Image, StyleSheet, View} from 'react-native';
import {useServices} from '../managers/services';
import {getIdentityColor} from '../styles/palette';
import {getInitials} from '../utils/text';
import {Text} from './Text';

interface AvatarProps {
  /** Null for a deleted account. */
  userId: string | null;
  name: string;
  photoUrl: string | null;
  size?: number;
}

export function Avatar({userId, name, photoUrl, size = 36}: AvatarProps) {
  const {apiUrl} = useServices();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: getIdentityColor(userId ?? name),
        },
      ]}>
      <Text
        variant="bodyStrong"
        color="onFill"
        allowFontScaling={false}
        style={{fontSize: size * 0.38, lineHeight: size * 0.5}}>
        {getInitials(name)}
      </Text>
      {photoUrl ? (
        <Image alt="" source={{uri: apiUrl + photoUrl}} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
