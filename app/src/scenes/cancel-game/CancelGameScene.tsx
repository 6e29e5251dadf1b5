import type {Game} from '@pinnie/contract/games';
import {updateGameSchema} from '@pinnie/contract/scheduling';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {GameCard} from '../../components/games/GameCard';
import {Notice} from '../../components/Notice';
import {showSuccessToast} from '../../components/overlays/toasts';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useGetGameQuery} from '../../repositories/games';
import {useUpdateGameMutation} from '../../repositories/scheduling';

function CancelGameForm({game}: {game: Game}) {
  const navigation = useNavigation();
  const [updateGame] = useUpdateGameMutation();
  const form = useForm({
    schema: updateGameSchema,
    initialValues: {reason: ''},
    async onSubmit({reason}) {
      await updateGame({gameId: game.id, status: 'cancelled', reason}).unwrap();
      showSuccessToast('Cancelled the game.');
      navigation.goBack();
    },
  });
  return (
    <Form form={form} submitLabel="Cancel game" isDestructive>
      <GameCard game={game} showsDay destination={null} />
      <TextField name="reason" label="Reason (optional)" />
      <Notice message="Both teams are notified. The game waits in Make-ups until you give it a new time." />
    </Form>
  );
}

export default function CancelGameScene({route: {params}}: StaticScreenProps<{gameId: string}>) {
  const query = useGetGameQuery(params.gameId);
  return (
    <Screen kind="form" title="Cancel this game?" subtitle={query.data?.leagueName}>
      <QueryView query={query}>{game => <CancelGameForm game={game} />}</QueryView>
    </Screen>
  );
}
