import type {
  Announcement,
  CreateAnnouncementRequest,
  UpdateAnnouncementRequest,
} from '@pinnie/contract/announcements';
import {uniq} from 'es-toolkit';
import type {Database, DatabaseTransaction} from '../db/database';
import {addSecondsToNow, NOW} from '../db/expressions';
import type {Viewer} from '../http/viewer';
import {queueNotifications} from '../notifications/queueNotifications';
import {publishChange} from '../realtime/events';
import {lockLeague} from '../schools/scope';
import {getAnnouncement, selectAnnouncements} from './queries';

const RETRY_WINDOW_SECONDS = 300;

function listAudience(db: Database, leagueId: string) {
  return db
    .selectFrom('channelMembers')
    .select(['userId', 'source'])
    .where('leagueId', '=', leagueId)
    .execute();
}

/** Invalidates the league's tab for the school, and the feed and inbox for those who have it there. */
async function publishAnnouncementChange(
  trx: DatabaseTransaction,
  {schoolId}: Viewer,
  leagueId: string,
) {
  const audience = await listAudience(trx, leagueId);
  const userIds = uniq(audience.map(member => member.userId));
  await publishChange(trx, {schoolId}, [{type: 'Announcements', id: leagueId}]);
  await publishChange(trx, {userIds}, [{type: 'Announcements'}, {type: 'Notifications'}]);
}

/** An identical request within `RETRY_WINDOW_SECONDS` is a retry, and returns the stored one. */
export function postAnnouncement(
  db: Database,
  viewer: Viewer,
  leagueId: string,
  {title, body}: CreateAnnouncementRequest,
): Promise<Announcement> {
  return db.transaction().execute(async trx => {
    const league = await lockLeague(trx, viewer, leagueId);
    const row = {leagueId, authorId: viewer.userId, title, body};
    const duplicate = await selectAnnouncements(trx, viewer)
      .where(eb => eb.and(row))
      .where('announcements.createdAt', '>', addSecondsToNow(-RETRY_WINDOW_SECONDS))
      .executeTakeFirst();
    if (duplicate) {
      return duplicate;
    }
    const {id} = await trx
      .insertInto('announcements')
      .values(row)
      .returning('id')
      .executeTakeFirstOrThrow();
    const players = (await listAudience(trx, leagueId)).filter(({source}) => source !== 'admin');
    await queueNotifications(trx, [
      {
        kind: 'announcement',
        text: title,
        topic: league.name,
        announcementId: id,
        leagueId,
        audience: {userIds: players.map(player => player.userId)},
      },
    ]);
    await publishAnnouncementChange(trx, viewer, leagueId);
    return getAnnouncement(trx, viewer, id);
  });
}

/** Also corrects the text of the stored notification, but sends no new one. */
export function updateAnnouncement(
  db: Database,
  viewer: Viewer,
  announcementId: string,
  request: UpdateAnnouncementRequest,
): Promise<Announcement> {
  return db.transaction().execute(async trx => {
    const stored = await getAnnouncement(trx, viewer, announcementId);
    const {title, body} = {...stored, ...request};
    if (title === stored.title && body === stored.body) {
      return stored;
    }
    await trx
      .updateTable('announcements')
      .set({...request, editedAt: NOW})
      .where('id', '=', announcementId)
      .execute();
    const updated = await getAnnouncement(trx, viewer, announcementId);
    await trx
      .updateTable('notifications')
      .set({text: updated.title})
      .where('announcementId', '=', announcementId)
      .execute();
    await publishAnnouncementChange(trx, viewer, updated.leagueId);
    return updated;
  });
}

/** Its notification is deleted with it, by the foreign key. */
export function deleteAnnouncement(
  db: Database,
  viewer: Viewer,
  announcementId: string,
): Promise<void> {
  return db.transaction().execute(async trx => {
    const {leagueId} = await getAnnouncement(trx, viewer, announcementId);
    await trx.deleteFrom('announcements').where('id', '=', announcementId).execute();
    await publishAnnouncementChange(trx, viewer, leagueId);
  });
}
