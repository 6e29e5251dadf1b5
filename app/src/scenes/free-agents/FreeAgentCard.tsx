import star from '@iconify-icons/mdi/star';
import starOutline from '@iconify-icons/mdi/star-outline';
import type {FreeAgentPost} from '@pinnie/contract/freeAgents';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Row} from '../../components/Flex';
import {Icon} from '../../components/Icon';
import {ActionRow} from '../../components/teams/ActionRow';
import {Text} from '../../components/Text';
import {describeSkill, SKILL_LEVELS} from './skillLevels';

export function FreeAgentCard({post, actions}: {post: FreeAgentPost; actions: ReactNode}) {
  const navigation = useNavigation();
  const {userId, displayName, photoUrl, position, skill, note} = post;
  return (
    <Card gap={6} style={styles.card}>
      <ActionRow
        title={displayName}
        caption={position}
        leading={<Avatar userId={userId} name={displayName} photoUrl={photoUrl} size={40} />}
        actions={actions}
        onPress={() => navigation.navigate('Player', {userId})}
      />
      <Row gap={8}>
        <Row>
          {SKILL_LEVELS.map(level => (
            <Icon
              key={level}
              source={level <= skill ? star : starOutline}
              size={18}
              color={level <= skill ? 'accent' : 'outline'}
            />
          ))}
        </Row>
        <Text variant="caption" color="muted" grow>
          {describeSkill(skill)}
        </Text>
      </Row>
      {note !== '' && <Text>{note}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingTop: 8}});
