import {
  createAnnouncementSchema,
  listAnnouncementsSchema,
  updateAnnouncementSchema,
} from '@pinnie/contract/announcements';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {idParams} from '../http/validation';
import {deleteAnnouncement, postAnnouncement, updateAnnouncement} from './editAnnouncements';
import {getAnnouncement, listLeagueAnnouncements, listViewerAnnouncements} from './queries';

export function registerAnnouncementRoutes(api: Api, {db}: RouteContext): void {
  api.get('/announcements', {schema: {querystring: listAnnouncementsSchema}}, ({viewer, query}) =>
    listViewerAnnouncements(db, viewer, query.before),
  );

  api.get('/announcements/:id', {schema: {params: idParams}}, ({viewer, params}) =>
    getAnnouncement(db, viewer, params.id),
  );

  api.get(
    '/leagues/:id/announcements',
    {schema: {params: idParams, querystring: listAnnouncementsSchema}},
    ({viewer, params, query}) => listLeagueAnnouncements(db, viewer, params.id, query.before),
  );

  api.post(
    '/leagues/:id/announcements',
    {config: {access: 'admin'}, schema: {params: idParams, body: createAnnouncementSchema}},
    ({viewer, params, body}) => postAnnouncement(db, viewer, params.id, body),
  );

  api.patch(
    '/announcements/:id',
    {config: {access: 'admin'}, schema: {params: idParams, body: updateAnnouncementSchema}},
    ({viewer, params, body}) => updateAnnouncement(db, viewer, params.id, body),
  );

  api.delete(
    '/announcements/:id',
    {config: {access: 'admin'}, schema: {params: idParams}},
    ({viewer, params}) => deleteAnnouncement(db, viewer, params.id),
  );
}
