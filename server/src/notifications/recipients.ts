import type {NotifyPrefs} from '@pinnie/contract/accounts';
import type {NotificationKind, NotificationTarget} from '@pinnie/contract/notifications';
import {groupBy, uniq} from 'es-toolkit';
import type {Database} from '../db/database';
import {matchAny} from '../db/expressions';

export interface NotificationDraft extends Partial<NotificationTarget> {
  kind: NotificationKind;
  text: string;
  /** The name of the league or team that the notification is about. */
  topic: string;
  /** The current members of `teamIds`, and `userIds`. Preferences are applied later. */
  audience: {teamIds?: string[]; userIds?: string[]};
  startsAt?: string | null;
  /** The user whom `text` names, so that deleting that account deletes the notification. */
  namedUserId?: string;
}

export type AddressedNotification = Omit<NotificationDraft, 'audience'> & {userIds: string[]};

function isEnabled(kind: NotificationKind, preferences: NotifyPrefs): boolean {
  return kind === 'team' || preferences[kind === 'announcement' ? 'announcements' : kind];
}

/** Lists users with the team id or user id (`sourceId`) through which an audience includes them. */
function listCandidates(db: Database, drafts: NotificationDraft[]) {
  const teamIds = uniq(drafts.flatMap(draft => draft.audience.teamIds ?? []));
  const userIds = uniq(drafts.flatMap(draft => draft.audience.userIds ?? []));
  return db
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .select(['teamId as sourceId', 'users.id', 'notifyPrefs'])
    .where('teamId', '=', matchAny(teamIds))
    .where('leftAt', 'is', null)
    .unionAll(
      db
        .selectFrom('users')
        .select(['id as sourceId', 'id', 'notifyPrefs'])
        .where('id', '=', matchAny(userIds)),
    )
    .execute();
}

/** Resolves each draft's audience to the users whose matching preference is on. */
export async function addressNotifications(
  db: Database,
  drafts: NotificationDraft[],
): Promise<AddressedNotification[]> {
  if (drafts.length === 0) {
    return [];
  }
  const candidatesBySource = groupBy(await listCandidates(db, drafts), user => user.sourceId);
  return drafts.map(({audience: {teamIds = [], userIds = []}, ...notification}) => {
    const recipients = [...teamIds, ...userIds]
      .flatMap(sourceId => candidatesBySource[sourceId] ?? [])
      .filter(user => isEnabled(notification.kind, user.notifyPrefs));
    return {...notification, userIds: uniq(recipients.map(user => user.id))};
  });
}
