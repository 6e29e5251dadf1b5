import type {CreateRegistrationRequest, Registration} from '@pinnie/contract/registrations';
import type {Database} from '../db/database';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {requireLeague, runWithSchoolLock} from '../schools/scope';
import {assertCaptain, getTeam} from '../teams/queries';

export function registerTeam(
  db: Database,
  viewer: Viewer,
  {leagueId, teamId}: CreateRegistrationRequest,
): Promise<Registration> {
  return runWithSchoolLock(db, viewer, async trx => {
    const league = await requireLeague(trx, viewer, leagueId);
    const team = await getTeam(trx, viewer, teamId);
    assertCaptain(team, viewer);
    if (league.status !== 'registration') {
      throw new RuleError('Registration is closed.');
    }
    if (team.members.length < league.rosterMin) {
      throw new RuleError(`The roster needs ${league.rosterMin} players.`);
    }
    return trx
      .insertInto('registrations')
      .values({leagueId, teamId})
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new RuleError(`${team.name} is already registered.`));
  });
}
