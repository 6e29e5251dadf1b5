import type {League, LeagueProgress} from '@pinnie/contract/leagues';
import {formatCount} from '@pinnie/contract/wording';
import type {LeagueScreen} from '../../components/leagues/leagueScreens';
import {formatLongDay} from '../../utils/time';
import {TRANSITIONS, type Transition} from './transitions';

export interface NextStep {
  title: string;
  message: string;
  /** A change of status, or the name of the screen to open. */
  action: Transition | LeagueScreen | 'League' | 'Makeups';
}

function getWaitingStep({status, registrationWindow, regOpens, regCloses}: League): NextStep {
  if (registrationWindow === 'closed') {
    return {
      title: 'Not enough teams',
      message: 'Registration closed with fewer than 2 teams. Give students more time to sign up.',
      action: status === 'active' ? TRANSITIONS.reopenRegistration : 'EditLeague',
    };
  }
  return {
    title: 'Waiting for teams',
    message:
      registrationWindow === 'upcoming'
        ? `Registration opens ${formatLongDay(regOpens)}.`
        : `Teams can register through ${formatLongDay(regCloses)}.`,
    action: 'League',
  };
}

function getPreseasonStep(
  league: League,
  {pendingTeamCount, approvedTeamCount, gameCount}: LeagueProgress,
): NextStep {
  if (pendingTeamCount > 0) {
    return {
      title: `${formatCount(pendingTeamCount, 'team is', 'teams are')} waiting`,
      message: 'Check the rosters, then decide who plays.',
      action: 'Registrations',
    };
  }
  if (gameCount > 0) {
    return {
      title: 'Games are posted',
      message: 'Start the season once every team is in.',
      action: TRANSITIONS.startSeason,
    };
  }
  if (approvedTeamCount < 2) {
    return getWaitingStep(league);
  }
  return league.type === 'league'
    ? {
        title: 'Ready for a schedule',
        message: 'Publishing it closes registration and starts the season.',
        action: 'GenerateSchedule',
      }
    : {
        title: 'Ready for a bracket',
        message: 'Publishing it closes registration and starts the tournament.',
        action: 'SeedBracket',
      };
}

function getInSeasonStep({
  remainingGameCount,
  untimedGameCount,
  cancelledGameCount,
  playoffCount,
}: LeagueProgress): NextStep {
  if (cancelledGameCount > 0) {
    return {
      title: `${formatCount(cancelledGameCount, 'game')} to make up`,
      message: 'Give each cancelled game a new time and venue.',
      action: 'Makeups',
    };
  }
  if (untimedGameCount > 0) {
    return {
      title: `${formatCount(untimedGameCount, 'game needs', 'games need')} a time`,
      message: 'The bracket is drawn. Tell the teams when and where they play.',
      action: 'SeedBracket',
    };
  }
  if (remainingGameCount > 0) {
    return {
      title: `${formatCount(remainingGameCount, 'game')} to play`,
      message: 'Open a game to enter its score, move it or cancel it.',
      action: 'League',
    };
  }
  if (playoffCount === 0) {
    return {
      title: 'Every game is played',
      message: 'Seed playoffs from the standings, or finish the season without them.',
      action: 'CreatePlayoffs',
    };
  }
  return {
    title: 'The playoffs are set',
    message: 'Finish the regular season to keep its rosters on record. The playoffs go on.',
    action: TRANSITIONS.finishSeason,
  };
}

/** Decides what the organizer should do next. */
export function getNextStep(league: League, progress: LeagueProgress): NextStep {
  if (league.status === 'draft') {
    return {
      title: 'Only admins can see this draft',
      message: 'Check the settings, then open registration.',
      action: TRANSITIONS.openRegistration,
    };
  }
  if (league.status === 'completed') {
    return {
      title: `This ${league.type} is finished`,
      message: 'Its results, rosters and stats stay open to everyone at your school.',
      action: 'League',
    };
  }
  return league.status === 'active' && progress.gameCount > 0
    ? getInSeasonStep(progress)
    : getPreseasonStep(league, progress);
}
