import type {FreeAgentPost, SaveFreeAgentPostRequest} from '@pinnie/contract/freeAgents';
import type {Resource} from '@pinnie/contract/resources';
import {uniq} from 'es-toolkit';
import {sql} from 'kysely';
import type {Database, DatabaseTransaction} from '../db/database';
import {matchAny} from '../db/expressions';
import {RuleError} from '../http/errors';
import type {Viewer} from '../http/viewer';
import {findApprovedMembership} from '../leagues/approvedMemberships';
import {publishChange} from '../realtime/events';
import {requireLeague, runWithSchoolLock} from '../schools/scope';

function selectActivePosts(db: Database, leagueId: string) {
  return db
    .selectFrom('freeAgentPosts')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('freeAgentPosts')
    .select(['displayName', 'photoUrl'])
    .where('leagueId', '=', leagueId)
    .where('active', '=', true);
}

/** An active post also gives its author the league's channel and announcements. */
async function publishPostChanges(
  trx: DatabaseTransaction,
  schoolId: string,
  posts: Pick<FreeAgentPost, 'leagueId' | 'userId'>[],
): Promise<void> {
  await publishChange(
    trx,
    {schoolId},
    uniq(posts.map(post => post.leagueId)).map((id): Resource => ({type: 'FreeAgents', id})),
  );
  await publishChange(trx, {userIds: uniq(posts.map(post => post.userId))}, [
    {type: 'Channels'},
    {type: 'Announcements'},
  ]);
}

/** Lists the league's active posts, newest first. */
export async function listFreeAgentPosts(
  db: Database,
  viewer: Viewer,
  leagueId: string,
): Promise<FreeAgentPost[]> {
  await requireLeague(db, viewer, leagueId);
  return selectActivePosts(db, leagueId).orderBy('freeAgentPosts.createdAt', 'desc').execute();
}

/** Creates, edits or reactivates the viewer's post; a user has one per league. */
export function saveFreeAgentPost(
  db: Database,
  viewer: Viewer,
  leagueId: string,
  fields: SaveFreeAgentPostRequest,
): Promise<FreeAgentPost> {
  const {userId, schoolId} = viewer;
  return runWithSchoolLock(db, viewer, async trx => {
    const league = await requireLeague(trx, viewer, leagueId);
    if (league.status === 'draft' || league.status === 'completed') {
      throw new RuleError(`${league.name} isn't taking free agents.`);
    }
    const membership = await findApprovedMembership(trx, userId, [leagueId]);
    if (membership) {
      throw new RuleError(`You already play for ${membership.teamName} in ${league.name}.`);
    }
    const createdAt = sql<string>`
      case when free_agent_posts.active then free_agent_posts.created_at else now() end
    `;
    await trx
      .insertInto('freeAgentPosts')
      .values({...fields, leagueId, userId})
      .onConflict(conflict =>
        conflict.columns(['leagueId', 'userId']).doUpdateSet({...fields, active: true, createdAt}),
      )
      .execute();
    await publishPostChanges(trx, schoolId, [{leagueId, userId}]);
    return selectActivePosts(trx, leagueId).where('userId', '=', userId).executeTakeFirstOrThrow();
  });
}

/** Deactivates the posts of `userIds` in `leagueIds`. */
export async function deactivateFreeAgentPosts(
  trx: DatabaseTransaction,
  schoolId: string,
  {userIds, leagueIds}: {userIds: string[]; leagueIds: string[]},
): Promise<void> {
  const posts = await trx
    .updateTable('freeAgentPosts')
    .set({active: false})
    .where('userId', '=', matchAny(userIds))
    .where('leagueId', '=', matchAny(leagueIds))
    .where('active', '=', true)
    .returning(['leagueId', 'userId'])
    .execute();
  if (posts.length > 0) {
    await publishPostChanges(trx, schoolId, posts);
  }
}

export function withdrawFreeAgentPost(
  db: Database,
  viewer: Viewer,
  leagueId: string,
): Promise<void> {
  return runWithSchoolLock(db, viewer, async trx => {
    await requireLeague(trx, viewer, leagueId);
    await deactivateFreeAgentPosts(trx, viewer.schoolId, {
      userIds: [viewer.userId],
      leagueIds: [leagueId],
    });
  });
}
