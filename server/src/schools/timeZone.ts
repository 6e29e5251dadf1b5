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

/** Returns the current date, as YYYY-MM-DD, in the school's time zone. */
export async function getSchoolToday(db: Database, schoolId: string): Promise<string> {
  return moment.tz(await getSchoolTimeZone(db, schoolId)).format('YYYY-MM-DD');
}
