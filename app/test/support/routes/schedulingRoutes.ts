import type {EligibleTeam, FirstRound, PlayoffField} from '@pinnie/contract/brackets';
import type {SchedulePreview} from '@pinnie/contract/scheduling';
import {buildGame, buildStanding, IDS, TIMESTAMP} from '../fixtures';

const listTeams = () => [
  buildStanding(),
  buildStanding({teamId: IDS.awayTeam, teamName: 'Bees', rank: 2}),
];

export const schedulingRoutes = {
  'GET /games/makeups': () => [buildGame({status: 'cancelled', changeReason: 'Lightning'})],
  'GET /venues': () => ['Field 1', 'Fieldhouse'],
  'GET /rain-day': () => [buildGame()],
  'GET /leagues/:id/eligible-teams': (): EligibleTeam[] => listTeams(),
  'GET /leagues/:id/playoff-field': (): PlayoffField => ({
    teams: listTeams(),
    unscoredGameCount: 1,
    existingPlayoffs: [],
  }),
  'GET /brackets/first-round': (): FirstRound => ({
    roundName: 'Final',
    games: [{label: 'Final', seeds: [1, 2]}],
    byeSeeds: [],
  }),
  'PATCH /games/:id': ({startsAt, venue}) => buildGame({startsAt, venue}),
  'POST /leagues/:id/schedule/preview': ({venues}): SchedulePreview => ({
    games: [{...buildGame(), startsAt: TIMESTAMP, venue: venues[0]}],
    leftoverGames: [],
    advice: null,
    playerConflicts: [],
    playerConflictCount: 0,
  }),
};
