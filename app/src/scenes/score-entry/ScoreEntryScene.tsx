import type {Game} from '@pinnie/contract/games';
import type {StaticScreenProps} from '@react-navigation/native';
import {getScoreActionLabel} from '../../components/games/gameStatus';
import {PlayableGameGuard} from '../../components/games/PlayableGameGuard';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetGameQuery} from '../../repositories/games';
import {joinCaption} from '../../utils/text';
import {formatRelativeDay, formatTime} from '../../utils/time';
import {ScoreForm} from './ScoreForm';
import {getEntryMode} from './scoreFormValues';

function describeGame({leagueName, startsAt, venue}: Game): string {
  const start = startsAt && `${formatRelativeDay(startsAt)}, ${formatTime(startsAt)}`;
  return joinCaption(leagueName, start, venue);
}

export default function ScoreEntryScene({
  route: {params},
}: StaticScreenProps<{gameId: string; mode?: 'forfeit'}>) {
  const query = useGetGameQuery(params.gameId);
  const {data} = query;
  return (
    <Screen
      kind="form"
      title={data ? getScoreActionLabel(data) : 'Score'}
      subtitle={data && describeGame(data)}>
      <QueryView query={query} waitsForRefresh>
        {game => (
          <PlayableGameGuard game={game}>
            <ScoreForm
              game={game}
              initialMode={params.mode === 'forfeit' ? 'forfeit' : getEntryMode(game)}
            />
          </PlayableGameGuard>
        )}
      </QueryView>
    </Screen>
  );
}
