import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import type {User} from '@pinnie/contract/accounts';
import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/Flex';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {formatEmail} from '../../utils/formatEmail';
import {PhotoButton} from './PhotoButton';

export function ProfileCard({user}: {user: User}) {
  const navigation = useNavigation();
  return (
    <Card gap={8}>
      <PhotoButton user={user} />
      <Column>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {user.displayName}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {formatEmail(user.email)}
        </Text>
      </Column>
      <Row gap={8} justify="center" wrap>
        {user.schoolName ? <Badge label={user.schoolName} /> : null}
        {user.isAdmin && <Badge label="Admin" tone="warning" />}
      </Row>
      <IconButton
        writes
        icon={pencilOutline}
        label="Edit name"
        variant="secondary"
        style={styles.editButton}
        onPress={() => navigation.navigate('EditName')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({editButton: {position: 'absolute', top: 12, right: 12}});
