import {object, type InferType} from 'yup';
import {defineId, defineMultilineText, defineText} from './fields';
import {LIMITS} from './limits';
import type {SportIcon} from './sports';

export interface Announcement {
  id: string;
  leagueId: string;
  leagueName: string;
  sportIcon: SportIcon;
  /** The author's fields are null once that account is deleted. */
  authorId: string | null;
  authorName: string | null;
  authorPhotoUrl: string | null;
  title: string;
  body: string;
  createdAt: string;
  editedAt: string | null;
}

export const createAnnouncementSchema = object({
  title: defineText('Title', LIMITS.announcementTitleLength).required('Enter a title.'),
  body: defineMultilineText('Message', LIMITS.announcementBodyLength).required('Enter a message.'),
});
export type CreateAnnouncementRequest = InferType<typeof createAnnouncementSchema>;

export const updateAnnouncementSchema = createAnnouncementSchema.partial();
export type UpdateAnnouncementRequest = InferType<typeof updateAnnouncementSchema>;

/** `before` is the id of the last announcement of the previous page. */
export const listAnnouncementsSchema = object({before: defineId('Announcement')});
