import {isRegistered} from '@pinnie/contract/leagueEntries';
import type {League} from '@pinnie/contract/leagues';
import type {CreateRegistrationRequest, Registration} from '@pinnie/contract/registrations';
import moment from 'moment-timezone';
import type {Database} from '../db/database';
import {NOW} from '../db/expressions';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {getLeague} from '../leagues/queries';
import {runWithSchoolLock} from '../schools/scope';
import {findEntry} from '../teams/leagueEntries';
import {assertCaptain, requireTeamWithMembers} from '../teams/members';
import {publishTeamChange} from '../teams/teamEvents';
import {assertEligible} from './eligibility';

function assertRegistrationOpen({name, status, registrationWindow, regOpens}: League): void {
  if (status === 'draft' || registrationWindow === 'closed') {
    throw new RuleError(`Registration for ${name} is closed.`);
  }
  if (registrationWindow === 'upcoming') {
    throw new RuleError(`Registration for ${name} opens ${moment.utc(regOpens).format('MMMM D')}.`);
  }
}

/** Creates a pending registration, or makes a rejected or withdrawn one pending again. */
export function registerTeam(
  db: Database,
  viewer: Viewer,
  {leagueId, teamId}: CreateRegistrationRequest,
): Promise<Registration> {
  return runWithSchoolLock(db, viewer, async trx => {
    const league = await getLeague(trx, viewer, leagueId);
    const team = await requireTeamWithMembers(trx, viewer, teamId);
    assertCaptain(team, viewer);
    assertRegistrationOpen(league);
    const entry = await findEntry(trx, teamId, leagueId);
    if (entry && isRegistered(entry)) {
      throw new RuleError(`${team.name} is already registered for ${league.name}.`);
    }
    if (entry?.hasGames) {
      throw new RuleError(`${team.name} was withdrawn with games, so it can't register again.`);
    }
    await assertEligible(trx, team, league);

    const registration = await trx
      .insertInto('registrations')
      .values({leagueId, teamId})
      .onConflict(conflict =>
        conflict
          .columns(['leagueId', 'teamId'])
          .doUpdateSet({status: 'pending', rejectionReason: null, createdAt: NOW}),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    await publishTeamChange(trx, team);
    return registration;
  });
}
