import {isSameName} from '@pinnie/contract/names';
import type {Sport} from '@pinnie/contract/sports';
import type {Database} from '../../db/database';
import {ROW_COUNT} from '../../db/expressions';
import {RuleError} from '../../http/errors';
import {isLeagueVisible, type Scope} from '../../schools/scope';
import {compareNames} from '../../utils/compareNames';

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
  return sports.sort((first, second) => compareNames(first.name, second.name));
}

export function findSportByName(sports: Sport[], name: string): Sport | undefined {
  return sports.find(sport => isSameName(sport.name, name));
}

export async function requireSportByName(db: Database, scope: Scope, name: string): Promise<Sport> {
  const sport = findSportByName(await listSports(db, scope), name);
  if (!sport) {
    throw new RuleError(`Add ${name} to your school's sports first.`);
  }
  return sport;
}
