import calendarClock from '@iconify-icons/mdi/calendar-clock';
import {BrowseLeaguesButton} from '../../components/BrowseLeaguesButton';
import {ListCard} from '../../components/Card';
import {Section} from '../../components/Section';
import {ActionRow} from '../../components/teams/ActionRow';

/** The compact form of `NoGamesState`, for an admin, whose Home has other content. */
export function NoGamesSection() {
  return (
    <Section title="Upcoming games" icon={calendarClock}>
      <ListCard>
        <ActionRow
          title="Join a league to see games"
          actions={<BrowseLeaguesButton variant="secondary" size="small" />}
        />
      </ListCard>
    </Section>
  );
}
