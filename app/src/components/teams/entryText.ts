import {
  isActiveEntry,
  isCompetingEntry,
  isLeagueFull,
  isRegistrationOpen,
  LEAGUE_FULL_MESSAGE,
} from '@pinnie/contract/leagueEntries';
import type {League} from '@pinnie/contract/leagues';
import type {RegistrationStatus} from '@pinnie/contract/registrations';
import type {LeagueEntry} from '@pinnie/contract/teams';
import {formatCount} from '@pinnie/contract/wording';
import {formatShortDay} from '../../utils/time';
import type {BadgeProps} from '../Badge';

const ENTRY_BADGES: Record<RegistrationStatus | 'forming', BadgeProps> = {
  forming: {label: 'Forming', tone: 'violet'},
  pending: {label: 'Pending', tone: 'warning'},
  approved: {label: 'Approved', tone: 'win'},
  rejected: {label: 'Rejected', tone: 'danger'},
  withdrawn: {label: 'Withdrawn', tone: 'neutral'},
};

export function getEntryBadge({registrationStatus}: LeagueEntry): BadgeProps {
  return ENTRY_BADGES[registrationStatus ?? 'forming'];
}

/** "5 to 12 players" */
export function describeRosterLimits({rosterMin, rosterMax}: League): string {
  const maximum = formatCount(rosterMax, 'player');
  return rosterMin === rosterMax ? maximum : `${rosterMin} to ${maximum}`;
}

/** "4 of 5 needed" below `rosterMin`, otherwise "6 players". */
export function describeRosterSize(memberCount: number, rosterMin: number): string {
  return memberCount < rosterMin
    ? `${memberCount} of ${rosterMin} needed`
    : formatCount(memberCount, 'player');
}

/** Like `describeRosterSize`, except that `rosterMin` applies only to an active entry. */
export function describeEntrySize(entry: LeagueEntry): string {
  return describeRosterSize(entry.memberCount, isActiveEntry(entry) ? entry.rosterMin : 0);
}

/** Returns why no team can register for `league` now, or null if one can. */
export function getRegistrationRefusal(league: League): string | null {
  if (league.registrationWindow === 'upcoming') {
    return `Registration opens ${formatShortDay(league.regOpens)}.`;
  }
  if (!isRegistrationOpen(league)) {
    return 'Registration is closed.';
  }
  return isLeagueFull(league) ? LEAGUE_FULL_MESSAGE : null;
}

/** Picks the entry to show by default: a league in progress, else the newest relevant one. */
export function findDefaultEntry<Entry extends LeagueEntry>(entries: Entry[]): Entry | undefined {
  const activeEntries = entries.filter(isActiveEntry);
  return activeEntries.find(isCompetingEntry) ?? activeEntries[0] ?? entries[0];
}
