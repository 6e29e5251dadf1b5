import trophyOutline from '@iconify-icons/mdi/trophy-outline';
import {BrowseLeaguesButton} from '../../components/BrowseLeaguesButton';
import {ListCard} from '../../components/Card';
import {ActionRow} from '../../components/teams/ActionRow';

/** The compact form of `NoGamesState`, for an admin, whose Home has other content. */
export function NoGamesCard() {
  return (
    <ListCard>
      <ActionRow
        icon={trophyOutline}
        title="Join a league to see games"
        actions={<BrowseLeaguesButton variant="secondary" size="small" />}
      />
    </ListCard>
  );
}
