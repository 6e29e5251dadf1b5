import type {SaveFreeAgentPostRequest} from '@pinnie/contract/freeAgents';
import type {CreateLeagueRequest} from '@pinnie/contract/leagues';
import {updateUser} from '@pinnie/server/src/accounts/profile';
import type {Database} from '@pinnie/server/src/db/database';
import {saveFreeAgentPost} from '@pinnie/server/src/free-agents/freeAgentPosts';
import type {Viewer} from '@pinnie/server/src/http/viewer';
import {createLeague} from '@pinnie/server/src/leagues/createLeague';
import {approveRegistration} from '@pinnie/server/src/registrations/approveRegistration';
import {registerTeam} from '@pinnie/server/src/registrations/registerTeam';
import {addSchool} from '@pinnie/server/src/schools/addSchool';
import {createTeam} from '@pinnie/server/src/teams/createTeam';
import {answerJoinRequest, createJoinRequest} from '@pinnie/server/src/teams/joinRequests';
import {updateMember} from '@pinnie/server/src/teams/manageRoster';
import {getCurrentSeason, getDay} from './relativeDates';
import {getStudentName} from './studentNames';

const JERSEY_NUMBERS = [10, 4, 7, 22, 1, 15, 9, 33];

export interface DemoTeam {
  id: string;
  name: string;
  captain: Viewer;
  /** The captain first. */
  members: Viewer[];
}

export interface DemoLeague {
  leagueId: string;
  teams: DemoTeam[];
}

export type DemoLeagues = Record<
  'soccer' | 'football' | 'playoffs' | 'basketball' | 'volleyball',
  DemoLeague
>;

export type DemoCampus = Awaited<ReturnType<typeof createDemoCampus>>;

type LeagueFields = Pick<CreateLeagueRequest, 'name' | 'sport'> & Partial<CreateLeagueRequest>;

/** Creates a school, and returns builders that fill it through the server's use cases. */
export async function createDemoCampus(
  db: Database,
  {name, domain}: {name: string; domain: string},
  adminName: string,
) {
  const getEmail = (displayName: string) =>
    `${displayName.toLowerCase().replace(' ', '.')}@${domain}`;
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const {schoolId, adminId} = await addSchool(db, {
    name,
    domains: [domain],
    timeZone,
    adminEmail: getEmail(adminName),
  });
  const admin: Viewer = {userId: adminId, schoolId, isAdmin: true};
  await updateUser(db, adminId, {displayName: adminName});
  let generatedNameCount = 0;

  async function addStudent(displayName = getStudentName(generatedNameCount++)): Promise<Viewer> {
    const {id} = await db
      .insertInto('users')
      .values({schoolId, email: getEmail(displayName)})
      .returning('id')
      .executeTakeFirstOrThrow();
    await updateUser(db, id, {displayName});
    return {userId: id, schoolId, isAdmin: false};
  }

  /** The roster starts with `knownMembers`, captain first, and is filled to `size` with new students. */
  async function addTeam(
    teamName: string,
    leagueId: string,
    size: number,
    knownMembers: Viewer[] = [],
  ): Promise<DemoTeam> {
    const captain = knownMembers[0] ?? (await addStudent());
    const {id} = await createTeam(db, captain, {name: teamName, openToRequests: true, leagueId});
    const members = [captain];
    while (members.length < size) {
      const player = knownMembers[members.length] ?? (await addStudent());
      const request = await createJoinRequest(db, player, {teamId: id});
      await answerJoinRequest(db, captain, request.id, {status: 'accepted'});
      members.push(player);
    }
    for (const [index, {userId}] of members.entries()) {
      await updateMember(db, captain, {teamId: id, userId}, {jersey: JERSEY_NUMBERS[index]});
    }
    return {id, name: teamName, captain, members};
  }

  async function addFreeAgents(leagueId: string, posts: SaveFreeAgentPostRequest[]) {
    for (const post of posts) {
      await saveFreeAgentPost(db, await addStudent(), leagueId, post);
    }
  }

  /** Creates a league whose registration is open today. */
  function openLeague(fields: LeagueFields) {
    return createLeague(db, admin, {
      type: 'league',
      status: 'registration',
      season: getCurrentSeason(),
      regOpens: getDay(-7),
      regCloses: getDay(0),
      rosterMin: 5,
      rosterMax: 12,
      maxTeams: 8,
      ...fields,
    });
  }

  async function approveTeam(leagueId: string, team: DemoTeam): Promise<DemoTeam> {
    const registration = await registerTeam(db, team.captain, {leagueId, teamId: team.id});
    await approveRegistration(db, admin, registration.id);
    return team;
  }

  /** Moves a league's registration period into the past, where its season needs it to be. */
  async function backdateRegistration(leagueId: string, closingDayOffset: number): Promise<void> {
    await db
      .updateTable('leagues')
      .set({regOpens: getDay(closingDayOffset - 14), regCloses: getDay(closingDayOffset)})
      .where('id', '=', leagueId)
      .execute();
  }

  return {
    db,
    admin,
    addStudent,
    addTeam,
    addFreeAgents,
    openLeague,
    approveTeam,
    backdateRegistration,
  };
}

export function findTeam<Team extends {name: string}>(teams: Team[], name: string): Team {
  const team = teams.find(candidate => candidate.name === name);
  if (!team) {
    throw new Error(`The demo has no team named ${name}.`);
  }
  return team;
}
