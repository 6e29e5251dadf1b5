import type {League, LeagueType, RegistrationWindow} from '@pinnie/contract/leagues';
import {formatShortDay, getLocalDay} from '../../utils/time';
import type {BadgeProps} from '../Badge';

export const LEAGUE_TYPE_LABELS: Record<LeagueType, string> = {
  league: 'League',
  tournament: 'Tournament',
};

const WINDOW_BADGES: Record<RegistrationWindow, BadgeProps> = {
  upcoming: {label: 'Opens soon', tone: 'neutral'},
  open: {label: 'Open', tone: 'win'},
  lastDay: {label: 'Closes today', tone: 'warning'},
  closed: {label: 'Starting soon', tone: 'neutral'},
};

const STATUS_BADGES = {
  draft: {label: 'Draft', tone: 'violet'},
  active: {label: 'In season', tone: 'primary'},
  completed: {label: 'Finished', tone: 'neutral'},
} as const;

export function getLeagueBadge({status, registrationWindow}: League): BadgeProps {
  return status === 'registration' ? WINDOW_BADGES[registrationWindow] : STATUS_BADGES[status];
}

export function describeRegistrationWindow({
  registrationWindow,
  regOpens,
  regCloses,
}: League): string {
  if (registrationWindow !== 'closed') {
    return `Register ${formatShortDay(regOpens)} – ${formatShortDay(regCloses)}`;
  }
  // Starting the season closes registration before its planned last day.
  return regCloses < getLocalDay()
    ? `Registration closed ${formatShortDay(regCloses)}`
    : 'Registration closed';
}

export function describeTeamCount({teamCount, maxTeams}: League): string {
  return `${teamCount} of ${maxTeams} teams`;
}
