import bullhornOutline from '@iconify-icons/mdi/bullhorn-outline';
import calendarMonthOutline from '@iconify-icons/mdi/calendar-month-outline';
import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import clipboardCheckOutline from '@iconify-icons/mdi/clipboard-check-outline';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import tournament from '@iconify-icons/mdi/tournament';
import viewDashboardOutline from '@iconify-icons/mdi/view-dashboard-outline';
import type {League} from '@pinnie/contract/leagues';
import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array/compact';
import type {MenuAction} from '../overlays/menu';

/** The admin screens that take a `leagueId`, by route name. */
const LEAGUE_SCREENS = {
  ManageLeague: {label: 'Manage season', icon: viewDashboardOutline},
  Registrations: {label: 'Review registrations', icon: clipboardCheckOutline},
  GenerateSchedule: {label: 'Generate schedule', icon: calendarMonthOutline, writes: true},
  PostGame: {label: 'Post a game', icon: calendarPlus, writes: true},
  SeedBracket: {label: 'Seed bracket', icon: tournament, writes: true},
  CreatePlayoffs: {label: 'Create playoffs', icon: tournament, writes: true},
  PostAnnouncement: {label: 'Write an announcement', icon: bullhornOutline, writes: true},
  EditLeague: {label: 'Edit settings', icon: pencilOutline, writes: true},
};

export type LeagueScreen = keyof typeof LEAGUE_SCREENS;

/** Lists the admin screens that apply to a league of this type and status. */
export function listLeagueScreens({type, status}: League): LeagueScreen[] {
  const isLeague = type === 'league';
  const acceptsGames = status === 'registration' || status === 'active';
  const hasStarted = status === 'active' || status === 'completed';
  return compact<LeagueScreen | false>([
    status !== 'draft' && 'Registrations',
    acceptsGames && (isLeague ? 'GenerateSchedule' : 'SeedBracket'),
    acceptsGames && isLeague && 'PostGame',
    hasStarted && isLeague && 'CreatePlayoffs',
    'PostAnnouncement',
    'EditLeague',
  ]);
}

/** Returns a function that builds the action which opens an admin screen for the league. */
export function useLeagueScreenAction({id: leagueId, status}: League) {
  const navigation = useNavigation();
  return (screen: LeagueScreen): MenuAction => ({
    ...LEAGUE_SCREENS[screen],
    // Once a tournament is seeded, its seeding screen leads to the games' times.
    ...(screen === 'SeedBracket' && status === 'active' && {label: 'Set times and seeds'}),
    onPress: () => navigation.navigate(screen, {leagueId}, {pop: true}),
  });
}
