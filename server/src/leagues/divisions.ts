import type {DivisionRequest} from '@pinnie/contract/leagues';
import {formatCount} from '@pinnie/contract/wording';
import type {DatabaseTransaction, Row} from '../db/database';
import {matchAny, ROW_COUNT} from '../db/expressions';
import {NotFoundError, RuleError} from '../http/errors';

/** `teamCount` includes withdrawn teams that have games, because they keep their standings row. */
function listDivisions(trx: DatabaseTransaction, leagueId: string) {
  return trx
    .selectFrom('divisions')
    .select(({selectFrom}) => [
      'id',
      'name',
      selectFrom('registrations')
        .select(ROW_COUNT.as('count'))
        .where('registrations.leagueId', '=', leagueId)
        .whereRef('divisionId', '=', 'divisions.id')
        .where(eb =>
          eb('status', 'in', ['pending', 'approved']).or(
            eb.exists(
              eb
                .selectFrom('games')
                .where('games.leagueId', '=', leagueId)
                .where(({eb, ref}) => eb('teamId', 'in', [ref('homeTeamId'), ref('awayTeamId')])),
            ),
          ),
        )
        .as('teamCount'),
    ])
    .where('leagueId', '=', leagueId)
    .execute();
}

/** Makes `divisions` the league's whole list. `trx` must hold the school lock. */
export async function replaceDivisions(
  trx: DatabaseTransaction,
  {id: leagueId, type}: Pick<Row<'leagues'>, 'id' | 'type'>,
  divisions: DivisionRequest[],
): Promise<void> {
  if (type === 'tournament' && divisions.length > 0) {
    throw new RuleError("A tournament is one bracket, so it can't have divisions.");
  }
  const stored = await listDivisions(trx, leagueId);
  if (divisions.some(({id}) => id && !stored.some(division => division.id === id))) {
    throw new NotFoundError('division');
  }
  const removed = stored.filter(({id}) => !divisions.some(division => division.id === id));
  for (const {name, teamCount} of removed) {
    if (teamCount) {
      throw new RuleError(
        `${name} can't be removed while it has ${formatCount(teamCount, 'team')}.`,
      );
    }
  }
  if (removed.length > 0) {
    await trx
      .deleteFrom('divisions')
      .where('id', '=', matchAny(removed.map(({id}) => id)))
      .execute();
  }
  if (divisions.length > 0) {
    await trx
      .insertInto('divisions')
      .values(divisions.map(division => ({...division, leagueId})))
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(eb => ({name: eb.ref('excluded.name')})),
      )
      .execute();
  }
}
