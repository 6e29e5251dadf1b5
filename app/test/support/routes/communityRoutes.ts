import type {ReadMarker} from '@pinnie/contract/chat';
import type {
  LeagueStats,
  Player,
  ScoringSummary,
  StatLeader,
  TeamScoring,
} from '@pinnie/contract/stats';
import {buildChannel, buildMessage, CHANNEL_ID} from '../communityFixtures';
import {createId, IDS} from '../fixtures';

const TEAM = {teamId: IDS.homeTeam, teamName: 'Ants'};
const GOALS = {total: 3, perGame: 1.5};
const SCORING: ScoringSummary = {gamesPlayed: 2, scored: GOALS, conceded: {total: 2, perGame: 1}};
const LEADER: StatLeader = {
  rank: 1,
  userId: IDS.user,
  displayName: 'Maya Okafor',
  photoUrl: null,
  teamName: 'Ants',
  gamesPlayed: 2,
  ...GOALS,
};

export const communityRoutes = {
  'GET /channels': () => [buildChannel()],
  'GET /channels/:id/messages': () => [buildMessage()],
  'POST /channels/:id/read': ({messageId}): ReadMarker => ({
    channelId: CHANNEL_ID,
    lastReadId: messageId,
  }),
  'GET /leagues/:id/stats': (): LeagueStats => ({
    leaderboards: [{key: 'goals', total: [LEADER], perGame: [LEADER]}],
    teams: [{...TEAM, ...SCORING, stats: [{key: 'goals', ...GOALS}]}],
  }),
  'GET /leagues/:id/teams/:id/scoring': (): TeamScoring => ({
    ...SCORING,
    games: [
      {gameId: IDS.game, opponentName: 'Bees', scored: 3, conceded: 1},
      {gameId: createId(602), opponentName: 'Cats', scored: 0, conceded: 1},
    ],
  }),
  'GET /players/:id': (): Player => ({
    id: IDS.user,
    displayName: 'Maya Okafor',
    photoUrl: null,
    isAdmin: false,
    email: null,
    teams: [{...TEAM, role: 'captain', jersey: 0}],
    seasonLines: [
      {
        ...TEAM,
        leagueId: IDS.league,
        leagueName: 'Co-Rec Soccer',
        season: 'Spring 2027',
        sportIcon: 'soccer',
        gamesPlayed: 2,
        stats: [{key: 'goals', ...GOALS}],
      },
    ],
  }),
};
