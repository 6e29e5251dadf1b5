import informationOutline from '@iconify-icons/mdi/information-outline';
import {LIMITS} from '@pinnie/contract/limits';
import {ListCard} from '../Card';
import {ListRow} from '../ListRow';

export function TiebreakRules() {
  return (
    <ListCard>
      <ListRow
        icon={informationOutline}
        title="How ties are broken"
        caption={`Points, then head-to-head among all the tied teams, score difference (at most ±${LIMITS.countedMargin} a game), fewest forfeits, then A to Z.`}
      />
    </ListCard>
  );
}
