import calendarCheckOutline from '@iconify-icons/mdi/calendar-check-outline';
import type {SchedulePreview} from '@pinnie/contract/scheduling';
import {formatCount} from '@pinnie/contract/wording';
import {uniq} from 'es-toolkit/array/uniq';
import {useState} from 'react';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {Column} from '../../components/Flex';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {joinCaption} from '../../utils/text';
import {formatShortDateTime, formatShortDay} from '../../utils/time';

function PlayerConflicts({preview}: {preview: SchedulePreview}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const unlistedCount = preview.playerConflictCount - preview.playerConflicts.length;
  return (
    <>
      <Notice
        tone="warning"
        message={`Some players have a game in another league at the same time (${formatCount(preview.playerConflictCount, 'overlap')}).`}
        action={
          <Button
            label={isExpanded ? 'Hide' : 'See who'}
            variant="link"
            size="small"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      />
      {isExpanded && (
        <ListCard>
          {preview.playerConflicts.map(
            ({displayName, teamName, startsAt, otherLeagueName}, index) => (
              <ListRow
                key={index}
                title={`${displayName}, ${teamName}`}
                caption={`${formatShortDateTime(startsAt)}: also playing in ${otherLeagueName}`}
              />
            ),
          )}
          {unlistedCount > 0 && <ListRow title={`And ${unlistedCount} more`} titleColor="muted" />}
        </ListCard>
      )}
    </>
  );
}

export function PlanSummary({preview}: {preview: SchedulePreview}) {
  const {games, leftoverGames, advice} = preview;
  const days = uniq(games.map(game => game.startsAt)).map(formatShortDay);
  return (
    <Column gap={12}>
      {advice !== null && (
        <Notice
          tone="danger"
          message={`No room for ${formatCount(leftoverGames.length, 'game')}. ${advice}`}
        />
      )}
      {advice === null && games.length > 0 && (
        <ListCard>
          <ListRow
            icon={calendarCheckOutline}
            iconColor="win"
            title={`${formatCount(games.length, 'game')} on ${formatCount(uniq(days).length, 'day')}`}
            caption={joinCaption(uniq([days[0], days.at(-1)]).join(' – '), 'Not published yet')}
          />
        </ListCard>
      )}
      {preview.playerConflictCount > 0 && <PlayerConflicts preview={preview} />}
    </Column>
  );
}
