import moment from 'moment-timezone';
import type {Database} from '../db/database';

export async function getSchoolTimeZone(db: Database, schoolId: string): Promise<string> {
  const school = await db
    .selectFrom('schools')
    .select('timeZone')
    .where('id', '=', schoolId)
    .executeTakeFirstOrThrow();
  return school.timeZone;
}

/** Returns the current date in `timeZone`, as YYYY-MM-DD. */
export function getToday(timeZone: string): string {
  return moment.tz(timeZone).format('YYYY-MM-DD');
}

export async function getSchoolToday(db: Database, schoolId: string): Promise<string> {
  return getToday(await getSchoolTimeZone(db, schoolId));
}
