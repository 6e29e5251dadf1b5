import type {Announcement} from '@pinnie/contract/announcements';
import {LIMITS} from '@pinnie/contract/limits';
import {sql} from 'kysely';
import type {Database} from '../db/database';
import {matchAnyRow} from '../db/expressions';
import {NotFoundError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {isLeagueVisible, requireLeague, type Scope} from '../schools/scope';

export function selectAnnouncements(db: Database, scope: Scope) {
  return db
    .selectFrom('announcements')
    .innerJoin('leagues', 'leagues.id', 'leagueId')
    .innerJoin('sports', 'sports.id', 'sportId')
    .leftJoin('users', 'users.id', 'authorId')
    .selectAll('announcements')
    .select([
      'leagues.name as leagueName',
      'sports.icon as sportIcon',
      'users.displayName as authorName',
      'users.photoUrl as authorPhotoUrl',
    ])
    .where(isLeagueVisible(scope));
}

/** Selects one page, newest first, of the announcements that are older than `beforeId`. */
function selectPage(db: Database, scope: Scope, beforeId: string | undefined) {
  const query = selectAnnouncements(db, scope)
    .orderBy('announcements.createdAt', 'desc')
    .orderBy('announcements.id', 'desc')
    .limit(LIMITS.announcementsPerPage);
  const isOlder = sql<boolean>`(announcements.created_at, announcements.id)
    < (select created_at, id from announcements where id = ${beforeId})`;
  return beforeId ? query.where(isOlder) : query;
}

export function getAnnouncement(
  db: Database,
  scope: Scope,
  announcementId: string,
): Promise<Announcement> {
  return selectAnnouncements(db, scope)
    .where('announcements.id', '=', announcementId)
    .executeTakeFirstOrThrow(() => new NotFoundError('announcement'));
}

export async function listLeagueAnnouncements(
  db: Database,
  scope: Scope,
  leagueId: string,
  beforeId?: string,
): Promise<Announcement[]> {
  await requireLeague(db, scope, leagueId);
  return selectPage(db, scope, beforeId).where('leagueId', '=', leagueId).execute();
}

/** Lists the announcements of the viewer's leagues. An admin's leagues are all of the school's. */
export function listViewerAnnouncements(
  db: Database,
  viewer: Viewer,
  beforeId?: string,
): Promise<Announcement[]> {
  const page = selectPage(db, viewer, beforeId);
  const leagueIds = db
    .selectFrom('channelMembers')
    .select('channelMembers.leagueId')
    .where('userId', '=', viewer.userId);
  return (viewer.isAdmin ? page : page.where('leagueId', '=', matchAnyRow(leagueIds))).execute();
}
