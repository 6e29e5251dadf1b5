import accessPoint from '@iconify-icons/mdi/access-point';
import arrowDownBold from '@iconify-icons/mdi/arrow-down-bold';
import arrowUpBold from '@iconify-icons/mdi/arrow-up-bold';
import bellOffOutline from '@iconify-icons/mdi/bell-off-outline';
import bellRingOutline from '@iconify-icons/mdi/bell-ring-outline';
import equal from '@iconify-icons/mdi/equal';
import restore from '@iconify-icons/mdi/restore';
import swapVertical from '@iconify-icons/mdi/swap-vertical';
import tournament from '@iconify-icons/mdi/tournament';
import trophy from '@iconify-icons/mdi/trophy';
import type {Game} from '@pinnie/contract/games';
import {
  describeMatchup,
  describeOutcome,
  getTeamName,
  listTeamIds,
} from '@pinnie/contract/outcomes';
import type {RankChange, ResultPreview, ResultRequest} from '@pinnie/contract/results';
import {formatCount} from '@pinnie/contract/wording';
import {partition} from 'es-toolkit/array/partition';
import type {IconSource} from '../../components/Icon';
import type {ColorName} from '../../styles/palette';
import {describeTiebreak, formatOrdinal} from '../../utils/standingsText';

const MAX_NAMED_OTHER_TEAMS = 3;

interface PreviewLine {
  icon: IconSource;
  iconColor: ColorName;
  title: string;
  caption: string | null;
}

const LIVE_SCORE_LINE: PreviewLine = {
  icon: accessPoint,
  iconColor: 'danger',
  title: 'Everyone sees the running score',
  caption: "It doesn't count until it is final",
};

function describeRankChange(change: RankChange): PreviewLine {
  const {teamName, rank, previousRank} = change;
  const points = formatCount(change.pts, 'point');
  const tiebreak = describeTiebreak(change);
  if (rank === previousRank) {
    return {
      icon: equal,
      iconColor: 'muted',
      title: `${teamName} stay ${formatOrdinal(rank)}`,
      caption: tiebreak ?? points,
    };
  }
  const caption = tiebreak ?? `${points}, from ${formatOrdinal(previousRank)}`;
  return rank < previousRank
    ? {
        icon: arrowUpBold,
        iconColor: 'win',
        title: `${teamName} move up to ${formatOrdinal(rank)}`,
        caption,
      }
    : {
        icon: arrowDownBold,
        iconColor: 'danger',
        title: `${teamName} drop to ${formatOrdinal(rank)}`,
        caption,
      };
}

function describeStandings(game: Game, {rankChanges}: ResultPreview): PreviewLine[] {
  const [playing, others] = partition(rankChanges, change =>
    listTeamIds(game).includes(change.teamId),
  );
  const lines = playing.map(describeRankChange);
  if (others.length > 0) {
    const moves = others.map(({teamName, rank}) => `${teamName} to ${formatOrdinal(rank)}`);
    lines.push({
      icon: swapVertical,
      iconColor: 'muted',
      title: formatCount(others.length, 'other team moves', 'other teams move'),
      caption: others.length <= MAX_NAMED_OTHER_TEAMS ? moves.join(', ') : null,
    });
  }
  return lines;
}

function describeBracket(
  game: Game,
  {winnerTeamId, nextGame, decidesChampion}: ResultPreview,
): PreviewLine[] {
  const winnerName = winnerTeamId && getTeamName(game, winnerTeamId);
  if (winnerName && decidesChampion) {
    return [
      {
        icon: trophy,
        iconColor: 'warning',
        title: `${winnerName} are champions`,
        caption: 'This completes the tournament',
      },
    ];
  }
  if (!nextGame) {
    return [];
  }
  const title = winnerName
    ? `${winnerName} advance to the ${nextGame.roundName?.toLowerCase()}`
    : 'Nobody advances yet';
  return [{icon: tournament, iconColor: 'win', title, caption: describeMatchup(nextGame)}];
}

function describeReset(game: Game): PreviewLine {
  return {
    icon: restore,
    iconColor: 'danger',
    title: `${game.bracketLabel} will be reset`,
    caption: describeOutcome(game),
  };
}

function describeNotification({notifiedCount, notificationText}: ResultPreview): PreviewLine {
  return notifiedCount > 0
    ? {
        icon: bellRingOutline,
        iconColor: 'primary',
        title: `${formatCount(notifiedCount, 'player')} will be notified`,
        caption: notificationText,
      }
    : {icon: bellOffOutline, iconColor: 'muted', title: 'Nobody will be notified', caption: null};
}

export function describePreview(
  game: Game,
  request: ResultRequest,
  preview: ResultPreview,
): PreviewLine[] {
  const isLive = request.action === 'score' && !request.final;
  return [
    ...(isLive ? [LIVE_SCORE_LINE] : []),
    ...describeStandings(game, preview),
    ...describeBracket(game, preview),
    ...preview.resetGames.map(describeReset),
    describeNotification(preview),
  ];
}
