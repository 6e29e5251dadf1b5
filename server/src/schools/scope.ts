import type {ExpressionBuilder} from 'kysely';
import {expressionBuilder} from 'kysely';
import type {Database, DatabaseTransaction, Row, Tables} from '../db/database';
import {acquireLock} from '../db/expressions';
import {NotFoundError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {createKeyedQueue} from '../utils/keyedQueue';

/** The part of a viewer that decides which leagues are visible. */
export type Scope = Pick<Viewer, 'schoolId' | 'isAdmin'>;

/** The `where` condition for a query that includes `leagues`: own school, and drafts for admins. */
export function isLeagueVisible(scope: Scope) {
  const eb: ExpressionBuilder<Tables, 'leagues'> = expressionBuilder();
  const isOwnSchool = eb('leagues.schoolId', '=', scope.schoolId);
  return scope.isAdmin ? isOwnSchool : isOwnSchool.and('leagues.status', '<>', 'draft');
}

function selectVisibleLeagues(db: Database, scope: Scope) {
  return db.selectFrom('leagues').selectAll('leagues').where(isLeagueVisible(scope));
}

export function requireLeague(
  db: Database,
  scope: Scope,
  leagueId: string,
): Promise<Row<'leagues'>> {
  return selectVisibleLeagues(db, scope)
    .where('leagues.id', '=', leagueId)
    .executeTakeFirstOrThrow(() => new NotFoundError('league'));
}

/** Serializes all writes to a league's games. Read the games only after it returns. */
export function lockLeague(
  trx: DatabaseTransaction,
  scope: Scope,
  leagueId: string,
): Promise<Row<'leagues'>> {
  return selectVisibleLeagues(trx, scope)
    .where('leagues.id', '=', leagueId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('league'));
}

function selectLeagueOfGame(db: Database, scope: Scope, gameId: string) {
  return selectVisibleLeagues(db, scope).where('leagues.id', '=', eb =>
    eb.selectFrom('games').select('games.leagueId').where('games.id', '=', gameId),
  );
}

export function requireLeagueOfGame(
  db: Database,
  scope: Scope,
  gameId: string,
): Promise<Row<'leagues'>> {
  return selectLeagueOfGame(db, scope, gameId).executeTakeFirstOrThrow(
    () => new NotFoundError('game'),
  );
}

export function lockLeagueOfGame(
  trx: DatabaseTransaction,
  scope: Scope,
  gameId: string,
): Promise<Row<'leagues'>> {
  return selectLeagueOfGame(trx, scope, gameId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError('game'));
}

/** Includes deleted teams, whose results stay in their leagues. */
export function selectSchoolTeams(db: Database, {schoolId}: Scope) {
  return db.selectFrom('teams').selectAll().where('schoolId', '=', schoolId);
}

/** Also finds a deleted team. */
export function requireTeam(db: Database, scope: Scope, teamId: string): Promise<Row<'teams'>> {
  return selectSchoolTeams(db, scope)
    .where('id', '=', teamId)
    .executeTakeFirstOrThrow(() => new NotFoundError('team'));
}

export function requireSchoolmate(db: Database, scope: Scope, userId: string) {
  return db
    .selectFrom('users')
    .select(['id', 'displayName', 'photoUrl', 'isAdmin'])
    .where('id', '=', userId)
    .where('schoolId', '=', scope.schoolId)
    .executeTakeFirstOrThrow(() => new NotFoundError('person'));
}

// Writers wait here for their turn, so that they do not occupy the pool and block every read.
const enqueueSchoolWrite = createKeyedQueue();

/**
 * Runs `operation` under the school's advisory lock. Roster, registration and schedule rules span
 * leagues, so their writes take this lock first, and any league lock after it.
 */
export function runWithSchoolLock<Result>(
  db: Database,
  {schoolId}: Pick<Scope, 'schoolId'>,
  operation: (trx: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return enqueueSchoolWrite(schoolId, () =>
    db.transaction().execute(async trx => {
      await acquireLock(trx, `school:${schoolId}`);
      return operation(trx);
    }),
  );
}
