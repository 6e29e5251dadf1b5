import {gameDaySchema, rainDaySchema, type RainDayRequest} from '@pinnie/contract/scheduling';
import {formatCount} from '@pinnie/contract/wording';
import {useNavigation} from '@react-navigation/native';
import {compact} from 'es-toolkit/array/compact';
import {uniq} from 'es-toolkit/array/uniq';
import {Row} from '../../components/Flex';
import {DateTimeField} from '../../components/forms/DateTimeField';
import {Form} from '../../components/forms/Form';
import {SelectField} from '../../components/forms/SelectField';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {showSuccessToast} from '../../components/overlays/toasts';
import {useClashOverride} from '../../components/scheduling/useClashOverride';
import {useSchoolClock} from '../../components/scheduling/useSchoolClock';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {useListRainDayGamesQuery, useRainOutDayMutation} from '../../repositories/scheduling';
import {getLocalDay} from '../../utils/time';
import {AffectedGames} from './AffectedGames';

const ACTION_CHOICES = [
  {value: 'cancel', label: 'Cancel'},
  {value: 'move', label: 'Move'},
];

const ACTION_WORDING = {
  cancel: {verb: 'Cancel', successMessage: 'Cancelled. The games are in Make-ups.'},
  move: {verb: 'Move', successMessage: 'Moved the games.'},
};

export default function RainDayScene() {
  const navigation = useNavigation();
  const getSchoolTime = useSchoolClock();
  const [rainOutDay] = useRainOutDayMutation();
  const sendWithOverride = useClashOverride();
  const form = useForm<RainDayRequest, RainDayRequest>({
    schema: rainDaySchema,
    initialValues: {day: getLocalDay(getSchoolTime()), action: 'cancel', newDay: '', reason: ''},
    async onSubmit(request) {
      if (await sendWithOverride(allowClash => rainOutDay({...request, allowClash}).unwrap())) {
        showSuccessToast(ACTION_WORDING[request.action].successMessage);
        navigation.goBack();
      }
    },
  });

  const {day, venue, action} = form.values;
  const isDayValid = gameDaySchema.isValidSync({day});
  const {data: gamesAtAllVenues = []} = useListRainDayGamesQuery({day}, {skip: !isDayValid});
  const query = useListRainDayGamesQuery({day, venue}, {skip: !isDayValid});
  const gameCount = query.currentData?.length ?? 0;
  const venues = uniq(compact([venue, ...gamesAtAllVenues.map(game => game.venue)])).sort();

  return (
    <Screen kind="form" title="Rain day" subtitle="Cancel or move a whole day of games">
      <Form
        form={form}
        submitLabel={`${ACTION_WORDING[action].verb} ${gameCount > 0 ? formatCount(gameCount, 'game') : 'games'}`}
        isSubmitDisabled={gameCount === 0}
        isDestructive={action === 'cancel'}>
        <Row gap={12} align="flex-start">
          <DateTimeField grow name="day" mode="date" label="Day" />
          <SelectField
            grow
            name="venue"
            label="Venue"
            choices={[
              {value: undefined, label: 'All venues'},
              ...venues.map(value => ({value, label: value})),
            ]}
          />
        </Row>
        <SelectField
          name="action"
          label="What happens to the games"
          appearance="segments"
          choices={ACTION_CHOICES}
        />
        {action === 'move' && (
          <DateTimeField
            name="newDay"
            mode="date"
            label="New day"
            hint="Each game keeps its start time and venue."
          />
        )}
        <TextField name="reason" label="Reason" hint="Players see it in their notification." />
        {isDayValid && (
          <QueryView query={{...query, data: query.currentData}}>
            {games => <AffectedGames games={games} />}
          </QueryView>
        )}
      </Form>
    </Screen>
  );
}
