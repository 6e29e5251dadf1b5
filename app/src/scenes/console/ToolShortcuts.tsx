import basketball from '@iconify-icons/mdi/basketball';
import shieldAccountOutline from '@iconify-icons/mdi/shield-account-outline';
import weatherPouring from '@iconify-icons/mdi/weather-pouring';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';

const TOOLS = [
  {screen: 'RainDay', label: 'Rain day', icon: weatherPouring, writes: true},
  {screen: 'Sports', label: 'Sports', icon: basketball, writes: false},
  {screen: 'Admins', label: 'Admins', icon: shieldAccountOutline, writes: false},
] as const;

export function ToolShortcuts() {
  const navigation = useNavigation();
  return (
    <Row gap={12} align="stretch">
      {TOOLS.map(({screen, label, icon, writes}) => (
        <Card
          key={screen}
          gap={4}
          writes={writes}
          style={styles.shortcut}
          onPress={() => navigation.navigate(screen)}>
          <Icon source={icon} size={26} color="primary" />
          <Text variant="captionStrong" align="center">
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({shortcut: {flex: 1, alignItems: 'center', padding: 12}});
