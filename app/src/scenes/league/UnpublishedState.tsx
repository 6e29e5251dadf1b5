import type {League} from '@pinnie/contract/leagues';
import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import type {IconSource} from '../../components/Icon';
import {ScrollBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {useCurrentUser} from '../../repositories/currentUser';

const NEXT_STEPS = {
  league: {
    route: 'GenerateSchedule',
    label: 'Generate schedule',
    message: 'Teams are notified when the schedule is posted.',
  },
  tournament: {
    route: 'SeedBracket',
    label: 'Seed bracket',
    message: 'Teams are notified when the bracket is drawn.',
  },
} as const;

interface UnpublishedStateProps {
  league: League;
  icon: IconSource;
  title: string;
}

/** The empty state of a league without games, with the admin's next step. */
export function UnpublishedState({league, icon, title}: UnpublishedStateProps) {
  const navigation = useNavigation();
  const {isAdmin} = useCurrentUser();
  const {route, label, message} = NEXT_STEPS[league.type];
  return (
    <ScrollBody>
      <EmptyState
        icon={icon}
        title={title}
        message={message}
        action={
          isAdmin && (
            <Button
              writes
              label={label}
              onPress={() => navigation.navigate(route, {leagueId: league.id})}
            />
          )
        }
      />
    </ScrollBody>
  );
}
