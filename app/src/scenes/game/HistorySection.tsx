import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import history from '@iconify-icons/mdi/history';
import pencilOutline from '@iconify-icons/mdi/pencil-outline';
import restore from '@iconify-icons/mdi/restore';
import type {Game} from '@pinnie/contract/games';
import type {Outcome} from '@pinnie/contract/outcomes';
import type {GameHistoryEntry} from '@pinnie/contract/results';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {useListGameHistoryQuery} from '../../repositories/results';
import {capitalizeFirst} from '../../utils/text';
import {formatRelativeDay, formatTime} from '../../utils/time';

const ACTION_ICONS = {
  entered: {icon: checkCircleOutline, iconColor: 'win'},
  corrected: {icon: pencilOutline, iconColor: 'warning'},
  reopened: {icon: restore, iconColor: 'warning'},
  reset: {icon: restore, iconColor: 'danger'},
} as const;

/** Names no team, because a bracket game may have had other teams at the time. */
function formatOutcome({status, homeScore, awayScore, forfeitTeamIds}: Outcome): string {
  if (status === 'forfeit') {
    return forfeitTeamIds.length === 2 ? 'double forfeit' : `forfeit ${homeScore}–${awayScore}`;
  }
  return `${status} score ${homeScore}–${awayScore}`;
}

function describeEntry({action, from, to}: GameHistoryEntry): {title: string; verb: string} {
  switch (action) {
    case 'entered':
      return {title: capitalizeFirst(formatOutcome(to)), verb: 'Entered'};
    case 'corrected':
      return {
        title: capitalizeFirst(formatOutcome(to)),
        verb: `Corrected from ${formatOutcome(from)}`,
      };
    case 'reopened':
      return {title: 'Reopened', verb: `${capitalizeFirst(formatOutcome(from))} removed`};
    case 'reset':
      return {
        title: 'Reset after an earlier result changed',
        verb: `${capitalizeFirst(formatOutcome(from))} removed`,
      };
  }
}

export function HistorySection({game}: {game: Game}) {
  const {data = []} = useListGameHistoryQuery(game.id);
  // Superseded live scores would bury the results, so only a current one is listed.
  const entries = data.filter(
    (entry, index) => index === 0 || entry.action !== 'entered' || entry.to.status !== 'live',
  );
  return (
    entries.length > 0 && (
      <Section title="History" icon={history}>
        <ListCard>
          {entries.map(entry => {
            const {title, verb} = describeEntry(entry);
            const time = `${formatRelativeDay(entry.createdAt)}, ${formatTime(entry.createdAt)}`;
            return (
              <ListRow
                key={entry.id}
                {...ACTION_ICONS[entry.action]}
                title={title}
                caption={`${verb} by ${entry.actorName || 'a former admin'} · ${time}`}
              />
            );
          })}
        </ListCard>
      </Section>
    )
  );
}
