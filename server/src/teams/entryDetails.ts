import type {LeagueEntry, LeagueEntryDetails} from '@pinnie/contract/teams';
import {groupBy, keyBy} from 'es-toolkit';
import type {Database} from '../db/database';
import {matchAny} from '../db/expressions';
import {selectApprovedMemberships} from '../leagues/approvedMemberships';
import {IS_ON_LEAGUE_ROSTER} from '../leagues/leagueRoster';
import {MEMBER_COLUMNS} from './members';

function selectRegistrations(db: Database, registrationIds: string[]) {
  return db
    .selectFrom('registrations')
    .select('registrations.id as registrationId')
    .where('registrations.id', '=', matchAny(registrationIds));
}

function selectRosters(db: Database, registrationIds: string[]) {
  return selectRegistrations(db, registrationIds)
    .innerJoin('leagues', 'leagues.id', 'registrations.leagueId')
    .innerJoin('teamMembers', 'teamMembers.teamId', 'registrations.teamId')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .where(IS_ON_LEAGUE_ROSTER)
    .orderBy('joinedAt');
}

/** Lists the members of the registered teams who are on another approved team in that league. */
export function listRosterConflicts(db: Database, registrationIds: string[]) {
  return selectRosters(db, registrationIds)
    .innerJoin(selectApprovedMemberships(db).as('other'), join =>
      join
        .onRef('other.userId', '=', 'teamMembers.userId')
        .onRef('other.leagueId', '=', 'registrations.leagueId')
        .onRef('other.teamId', '<>', 'registrations.teamId'),
    )
    .select(['other.userId', 'displayName', 'other.teamName as otherTeamName'])
    .where('registrations.status', 'in', ['pending', 'rejected'])
    .execute();
}

export async function loadEntryDetails(
  db: Database,
  entries: LeagueEntry[],
): Promise<LeagueEntryDetails[]> {
  const registrationIds = entries.flatMap(entry => entry.registrationId ?? []);
  // The conflict query is slow to plan, and most entries are approved.
  const canHaveConflicts = entries.some(
    ({registrationStatus}) => registrationStatus === 'pending' || registrationStatus === 'rejected',
  );
  const [registrations, members, conflicts] = await Promise.all([
    selectRegistrations(db, registrationIds)
      .select(['rejectionReason', 'divisionId', 'createdAt'])
      .execute(),
    selectRosters(db, registrationIds).select(MEMBER_COLUMNS).execute(),
    canHaveConflicts ? listRosterConflicts(db, registrationIds) : [],
  ]);
  const registrationsById = keyBy(registrations, row => row.registrationId);
  const membersById = groupBy(members, row => row.registrationId);
  const conflictsById = groupBy(conflicts, row => row.registrationId);

  return entries.map(entry => {
    const registrationId = entry.registrationId ?? '';
    const registration = registrationsById[registrationId];
    return {
      ...entry,
      roster: membersById[registrationId] ?? [],
      conflicts: conflictsById[registrationId] ?? [],
      rejectionReason: registration?.rejectionReason ?? null,
      divisionId: registration?.divisionId ?? null,
      registeredAt: registration?.createdAt ?? null,
    };
  });
}
