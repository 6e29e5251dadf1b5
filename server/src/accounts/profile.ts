import type {UpdateUserRequest, User} from '@pinnie/contract/accounts';
import {normalizeName} from '@pinnie/contract/names';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import {NotFoundError, RuleError, UnauthorizedError} from '../http/errors';
import {publishChange} from '../realtime/events';
import {listEligibleSchools} from './eligibleSchools';

const CURRENT_SEASON = sql<string | null>`(
  select season from leagues
  where school_id = users.school_id and status in ('active', 'registration')
  order by status = 'active' desc, reg_closes desc
  limit 1
)`;

const TEAM_IDS = sql<string[]>`array(
  select team_id from team_members where user_id = users.id and left_at is null
)`;

export function getUser(db: Database, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .leftJoin('schools', 'schools.id', 'users.schoolId')
    .select(['users.id', 'schoolId', 'displayName', 'email', 'photoUrl', 'isAdmin'])
    .select(['pushToken', 'notifyPrefs', 'users.createdAt'])
    .select([
      'schools.name as schoolName',
      'schools.timeZone as schoolTimeZone',
      CURRENT_SEASON.as('currentSeason'),
      TEAM_IDS.as('teamIds'),
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow(() => new UnauthorizedError());
}

/** Refreshes the rosters on which teammates see the name and photo of `userId`. */
export async function publishRosterChange(db: Database, userId: string): Promise<void> {
  const teammates = await db
    .selectFrom('teamMembers as own')
    .innerJoin('teamMembers as teammate', 'teammate.teamId', 'own.teamId')
    .select('teammate.userId')
    .distinct()
    .where('own.userId', '=', userId)
    .where('own.leftAt', 'is', null)
    .where('teammate.leftAt', 'is', null)
    .execute();
  await publishChange(db, {userIds: teammates.map(teammate => teammate.userId)}, [{type: 'Team'}]);
}

async function assertCanPickSchool(
  db: Database,
  user: Pick<User, 'email' | 'schoolId'>,
  schoolId: string,
) {
  if (user.schoolId) {
    throw new RuleError("Your school can't be changed once it's picked.");
  }
  const schools = await listEligibleSchools(db, user.email);
  if (!schools.some(school => school.id === schoolId)) {
    throw new NotFoundError('school');
  }
}

export function updateUser(
  db: Database,
  userId: string,
  {notifyPrefs = {}, ...changes}: UpdateUserRequest,
): Promise<User> {
  return db.transaction().execute(async trx => {
    const user = await trx
      .selectFrom('users')
      .select(['email', 'schoolId'])
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new UnauthorizedError());
    if (changes.schoolId && changes.schoolId !== user.schoolId) {
      await assertCanPickSchool(trx, user, changes.schoolId);
    }
    await trx
      .updateTable('users')
      .set({
        ...changes,
        searchName: changes.displayName && normalizeName(changes.displayName),
        notifyPrefs: sql`notify_prefs || ${JSON.stringify(notifyPrefs)}::jsonb`,
      })
      .where('id', '=', userId)
      .execute();
    await publishChange(trx, {userIds: [userId]}, [{type: 'Me'}]);
    if (changes.displayName) {
      await publishRosterChange(trx, userId);
    }
    return getUser(trx, userId);
  });
}
