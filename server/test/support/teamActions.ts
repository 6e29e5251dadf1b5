export const FREE_AGENT_POST = {position: 'Keeper', skill: 3, note: 'Evenings only'};

export const sendRequest = (user, team, fields = {}) =>
  user.request('POST', '/join-requests', {teamId: team.id, ...fields});

export const sendInvite = (team, user) => sendRequest(team.captain, team, {userId: user.id});

/** `response` is the result of `sendRequest` or `sendInvite`. */
export const answerRequest = (user, response, status) =>
  user.request('PATCH', `/join-requests/${response.body.id}`, {status});

export const registerTeam = (team, league) =>
  team.captain.request('POST', '/registrations', {leagueId: league.id, teamId: team.id});

/** Returns `team` with the `registrationId` of a new pending registration. */
export async function addRegistration(team, league) {
  const {id} = await team.captain.post('/registrations', {leagueId: league.id, teamId: team.id});
  return {...team, registrationId: id};
}

export const setRegistrationStatus = (user, team, status, fields = {}) =>
  user.request('PATCH', `/registrations/${team.registrationId}`, {status, ...fields});

export const updateMember = (actor, team, user, fields) =>
  actor.request('PATCH', `/teams/${team.id}/members/${user.id}`, fields);

export const removeMember = (actor, team, user) =>
  actor.request('DELETE', `/teams/${team.id}/members/${user.id}`);

export const leaveTeam = (user, team) => removeMember(user, team, user);

export const getTeam = team => team.captain.get(`/teams/${team.id}`);

export const listMemberIds = async team => (await getTeam(team)).members.map(({userId}) => userId);

export const listTeamNotificationTexts = async user =>
  (await user.listNotifications('team')).map(({text}) => text);

export const buildRefusal = message => ({status: 409, body: {message}});
