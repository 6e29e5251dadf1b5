import type {Database} from '@pinnie/server/src/db/database';
import {seedAnnouncements} from './announcements';
import {backdateActivity} from './backdateActivity';
import {seedConversations} from './conversations';
import {createDemoCampus} from './demoCampus';
import {seedFlagFootball} from './flagFootball';
import {seedOpenLeagues} from './openLeagues';
import {getDay} from './relativeDates';
import {seedSoccerLeague} from './soccerLeague';
import {DEMO_SCHOOL, SECOND_SCHOOL, TEST_LOGINS} from './testLogins';

/** Fills an empty, migrated database with two schools, dated relative to today. */
export async function seedDemo(db: Database): Promise<void> {
  const campus = await createDemoCampus(db, DEMO_SCHOOL, TEST_LOGINS.admin.displayName);
  const captain = await campus.addStudent(TEST_LOGINS.captain.displayName);
  const player = await campus.addStudent(TEST_LOGINS.player.displayName);

  const leagues = {
    ...(await seedFlagFootball(campus, [captain, player])),
    soccer: await seedSoccerLeague(campus, [captain, player]),
    ...(await seedOpenLeagues(campus, {captain, player})),
  };
  await seedAnnouncements(campus, leagues);
  await seedConversations(campus, leagues);

  const secondCampus = await createDemoCampus(db, SECOND_SCHOOL, 'Morgan Ellis');
  await secondCampus.openLeague({
    name: 'Campus Ultimate',
    sport: 'Ultimate',
    regCloses: getDay(10),
  });
  await backdateActivity(db);
}
