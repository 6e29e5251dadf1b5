import calendarClock from '@iconify-icons/mdi/calendar-clock';
import type {Game} from '@pinnie/contract/games';
import {slotFormSchema, updateGameSchema} from '@pinnie/contract/scheduling';
import {useNavigation} from '@react-navigation/native';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {ListCard} from '../../components/Card';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {useForm} from '../../components/forms/useForm';
import {ListRow} from '../../components/ListRow';
import {showSuccessToast} from '../../components/overlays/toasts';
import {getMoveWording} from '../../components/scheduling/moveWording';
import {joinStartTime, SlotFields, splitStartTime} from '../../components/scheduling/SlotFields';
import {useClashOverride} from '../../components/scheduling/useClashOverride';
import {useUpdateGameMutation} from '../../repositories/scheduling';
import {joinCaption} from '../../utils/text';
import {formatShortDateTime} from '../../utils/time';

const formSchema = updateGameSchema.pick(['reason']).concat(slotFormSchema);

export function MoveGameForm({game}: {game: Game}) {
  const navigation = useNavigation();
  const [updateGame] = useUpdateGameMutation();
  const sendWithOverride = useClashOverride();
  const {actionLabel, successMessage} = getMoveWording(game);
  const isCancelled = game.status === 'cancelled';
  const storedSlot = {...splitStartTime(game.startsAt), venue: game.venue ?? ''};

  const form = useForm({
    schema: formSchema,
    initialValues: {...storedSlot, reason: ''},
    async onSubmit({day, time, ...fields}) {
      const savedGame = await sendWithOverride(allowClash =>
        updateGame({
          ...fields,
          gameId: game.id,
          startsAt: joinStartTime({day, time}),
          status: isCancelled ? 'scheduled' : undefined,
          allowClash,
        }).unwrap(),
      );
      if (savedGame) {
        showSuccessToast(successMessage);
        navigation.goBack();
      }
    },
  });
  const {reason, ...enteredSlot} = form.values;

  return (
    <Form
      form={form}
      submitLabel={actionLabel}
      isSubmitDisabled={!isCancelled && game.startsAt !== null && isEqual(enteredSlot, storedSlot)}>
      {game.startsAt !== null && (
        <ListCard>
          <ListRow
            icon={calendarClock}
            title={joinCaption(formatShortDateTime(game.startsAt), game.venue)}
            caption={
              isCancelled ? joinCaption('Cancelled', game.changeReason) : 'Current time and venue'
            }
          />
        </ListCard>
      )}
      <SlotFields />
      {game.startsAt !== null && (
        <TextField
          name="reason"
          label="Reason (optional)"
          hint="Both teams see it in their notification."
        />
      )}
    </Form>
  );
}
