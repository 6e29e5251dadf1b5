import type {Game} from '@pinnie/contract/games';
import {useRef} from 'react';
import type {TextInput} from 'react-native';
import {ListCard} from '../../components/Card';
import {useFormValue} from '../../components/forms/useFormValue';
import {listGameSides} from '../../utils/gameSides';
import {ScoreStepper} from './ScoreStepper';

export function ScoreFields({game}: {game: Game}) {
  const awayInput = useRef<TextInput>(null);
  const {value: homeScore} = useFormValue<number | null>('homeScore');
  const [home, away] = listGameSides(game);
  return (
    <ListCard>
      <ScoreStepper
        gameSide={home}
        autoFocus={homeScore === null}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => awayInput.current?.focus()}
      />
      <ScoreStepper gameSide={away} ref={awayInput} />
    </ListCard>
  );
}
