import {LIMITS} from '@pinnie/contract/limits';
import type {CreateSportRequest, Sport, UpdateSportRequest} from '@pinnie/contract/sports';
import {formatCount} from '@pinnie/contract/wording';
import type {Database} from '../../db/database';
import {NotFoundError, RuleError} from '../../http/errors';
import type {Viewer} from '../../http/viewer';
import {publishChange} from '../../realtime/events';
import {runWithSchoolLock} from '../../schools/scope';
import {migrateStatLines} from './migrateStatLines';
import {findSportByName, listSports} from './queries';

function requireSport(sports: Sport[], sportId: string): Sport {
  const sport = sports.find(({id}) => id === sportId);
  if (!sport) {
    throw new NotFoundError('sport');
  }
  return sport;
}

function assertNameAvailable(otherSports: Sport[], name: string): void {
  const duplicate = findSportByName(otherSports, name);
  if (duplicate) {
    throw new RuleError(`Your school already has ${duplicate.name}.`);
  }
}

export function createSport(
  db: Database,
  viewer: Viewer,
  request: CreateSportRequest,
): Promise<Sport> {
  const {schoolId} = viewer;
  return runWithSchoolLock(db, viewer, async trx => {
    const sports = await listSports(trx, viewer);
    assertNameAvailable(sports, request.name);
    if (sports.length >= LIMITS.sportsPerSchool) {
      throw new RuleError(`A school can have at most ${LIMITS.sportsPerSchool} sports.`);
    }
    const {id} = await trx
      .insertInto('sports')
      .values({...request, schoolId})
      .returning('id')
      .executeTakeFirstOrThrow();
    await publishChange(trx, {schoolId}, [{type: 'Sports'}]);
    return {id, ...request, leagueCount: 0};
  });
}

export function updateSport(
  db: Database,
  viewer: Viewer,
  sportId: string,
  request: UpdateSportRequest,
): Promise<Sport> {
  return runWithSchoolLock(db, viewer, async trx => {
    const sports = await listSports(trx, viewer);
    const stored = requireSport(sports, sportId);
    const updated = {...stored, ...request};
    const {name, icon, statKeys} = updated;
    assertNameAvailable(
      sports.filter(sport => sport !== stored),
      name,
    );
    await migrateStatLines(trx, stored, statKeys);
    await trx.updateTable('sports').set({name, icon, statKeys}).where('id', '=', sportId).execute();
    await publishChange(trx, {schoolId: viewer.schoolId}, [
      {type: 'Sports'},
      {type: 'LeagueList'},
      {type: 'League'},
      {type: 'LeagueGames'},
      {type: 'Game'},
    ]);
    return updated;
  });
}

export function deleteSport(db: Database, viewer: Viewer, sportId: string): Promise<void> {
  return runWithSchoolLock(db, viewer, async trx => {
    const {name, leagueCount} = requireSport(await listSports(trx, viewer), sportId);
    if (leagueCount > 0) {
      throw new RuleError(
        `${name} is played in ${formatCount(leagueCount, 'league')}, so it can't be deleted.`,
      );
    }
    await trx.deleteFrom('sports').where('id', '=', sportId).execute();
    await publishChange(trx, {schoolId: viewer.schoolId}, [{type: 'Sports'}]);
  });
}
