import {normalizeName} from '@pinnie/contract/names';
import type {Sport} from '@pinnie/contract/sports';
import {sortBy} from 'es-toolkit';
import type {Database} from '../../db/database';
import {ROW_COUNT} from '../../db/expressions';
import {RuleError} from '../../http/errors';
import {isLeagueVisible, type Scope} from '../../schools/scope';

export async function listSports(db: Database, scope: Scope): Promise<Sport[]> {
  const sports = await db
    .selectFrom('sports')
    .select(eb => [
      'id',
      'name',
      'icon',
      'statKeys',
      eb
        .selectFrom('leagues')
        .select(ROW_COUNT.as('count'))
        .whereRef('sportId', '=', 'sports.id')
        .where(isLeagueVisible(scope))
        .$asScalar()
        .$notNull()
        .as('leagueCount'),
    ])
    .where('schoolId', '=', scope.schoolId)
    .execute();
  return sortBy(sports, [sport => normalizeName(sport.name)]);
}

export function findSportByName(sports: Sport[], name: string): Sport | undefined {
  return sports.find(sport => normalizeName(sport.name) === normalizeName(name));
}

export async function requireSportByName(db: Database, scope: Scope, name: string): Promise<Sport> {
  const sport = findSportByName(await listSports(db, scope), name);
  if (!sport) {
    throw new RuleError(`Add ${name} to your school's sports first.`);
  }
  return sport;
}
