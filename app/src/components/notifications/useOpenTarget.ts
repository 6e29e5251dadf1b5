import type {NotificationTarget} from '@pinnie/contract/notifications';
import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a function that opens what a notification is about or, given null, the inbox. */
export function useOpenTarget() {
  const navigation = useNavigation();
  return useCallback(
    (target: NotificationTarget | null) => {
      const {gameId, announcementId, teamId, leagueId} = target ?? {};
      if (gameId) {
        navigation.navigate('Game', {gameId});
      } else if (announcementId) {
        navigation.navigate('Announcement', {announcementId});
      } else if (teamId) {
        navigation.navigate('Team', {teamId});
      } else if (leagueId) {
        navigation.navigate('League', {leagueId});
      } else {
        navigation.navigate('Notifications');
      }
    },
    [navigation],
  );
}
