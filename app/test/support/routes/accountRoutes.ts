import type {School, Schoolmate, SignInMethod, SignInResult} from '@pinnie/contract/accounts';
import {buildUser, createId, IDS} from '../fixtures';

const buildSchoolmate = (overrides: Partial<Schoolmate> = {}): Schoolmate => ({
  id: createId(101),
  displayName: 'Jonah Park',
  email: 'jonah@test.example.edu',
  photoUrl: null,
  isAdmin: false,
  ...overrides,
});

export const accountRoutes = {
  'POST /auth/start': (): SignInMethod => ({method: 'code'}),
  'POST /auth/session': (): SignInResult => ({token: 'new-token', user: buildUser()}),
  'DELETE /auth/session': () => null,
  'GET /schools': (): School[] => [{id: IDS.school, name: 'Test University'}],
  'PATCH /me': () => buildUser(),
  'PUT /me/photo': () => buildUser({photoUrl: `/api/photos/${createId(102)}`}),
  'GET /users': () => [buildSchoolmate()],
  'GET /admins': () => [buildSchoolmate({displayName: 'Riley Chen', isAdmin: true})],
};
