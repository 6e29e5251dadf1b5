import tournament from '@iconify-icons/mdi/tournament';
import type {Bracket} from '@pinnie/contract/brackets';
import {Button} from '../../../components/Button';
import {GameCard} from '../../../components/games/GameCard';
import {GroupHeading} from '../../../components/GroupHeading';
import {ListBody} from '../../../components/screen/Body';

interface BracketListProps {
  bracket: Bracket;
  onShowTree(): void;
}

/** The bracket round by round, for screen readers, keyboards and large text. */
export function BracketList({bracket: {games}, onShowTree}: BracketListProps) {
  return (
    <ListBody
      data={games}
      ListHeaderComponent={
        <Button
          label="Show as a tree"
          icon={tournament}
          variant="secondary"
          size="small"
          onPress={onShowTree}
        />
      }
      renderItem={({item: game, index}) => (
        <>
          {games[index - 1]?.round !== game.round && <GroupHeading title={game.roundName ?? ''} />}
          <GameCard game={game} showsDay />
        </>
      )}
    />
  );
}
