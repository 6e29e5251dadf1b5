import type {RegistrationStatus} from '@pinnie/contract/registrations';
import {expressionBuilder} from 'kysely';
import type {Tables} from '../db/database';
import {ROW_COUNT} from '../db/expressions';

/** For a query that includes `leagues`: the number of the league's registrations with `status`. */
export function selectRegistrationCount(status: RegistrationStatus) {
  return expressionBuilder<Tables, 'leagues'>()
    .selectFrom('registrations')
    .select(ROW_COUNT.as('count'))
    .whereRef('registrations.leagueId', '=', 'leagues.id')
    .where('registrations.status', '=', status)
    .$asScalar()
    .$notNull();
}
