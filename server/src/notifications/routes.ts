import {listNotificationsSchema, notificationReferenceSchema} from '@pinnie/contract/notifications';
import type {RouteContext} from '../context';
import type {Api} from '../http/api';
import {acknowledgeNotification, listNotifications, markNotificationsRead} from './inbox';

export function registerNotificationRoutes(api: Api, {db, frames}: RouteContext): void {
  api.get('/notifications', {schema: {querystring: listNotificationsSchema}}, ({viewer, query}) =>
    listNotifications(db, viewer.userId, query.before),
  );

  api.post('/notifications/read', {schema: {body: notificationReferenceSchema}}, ({viewer, body}) =>
    markNotificationsRead(db, viewer.userId, body.id),
  );

  frames.register('ack', notificationReferenceSchema, ({userId}, {id}) =>
    acknowledgeNotification(db, userId, id),
  );
}
