import {LIMITS} from '@pinnie/contract/limits';
import {createSportSchema, type CreateSportRequest, type Sport} from '@pinnie/contract/sports';
import {useNavigation} from '@react-navigation/native';
import {Form} from '../../components/forms/Form';
import {TextField} from '../../components/forms/TextField';
import {TextListField} from '../../components/forms/TextListField';
import {useForm} from '../../components/forms/useForm';
import {showSuccessToast} from '../../components/overlays/toasts';
import {SportIconField} from './SportIconField';

interface SportFormProps {
  initialValues: CreateSportRequest;
  submitLabel: string;
  saveSport(request: CreateSportRequest): Promise<Sport>;
}

export function SportForm({initialValues, submitLabel, saveSport}: SportFormProps) {
  const navigation = useNavigation();
  const form = useForm({
    schema: createSportSchema,
    initialValues,
    async onSubmit(request) {
      const {name} = await saveSport(request);
      showSuccessToast(`Saved ${name}.`);
      navigation.goBack();
    },
  });
  return (
    <Form form={form} submitLabel={submitLabel}>
      <TextField name="name" label="Name" />
      <SportIconField name="icon" label="Icon" />
      <TextListField
        name="statKeys"
        label="Player stats"
        hint="What you count for each player in a game, such as goals or assists."
        itemNoun="stat"
        blankItem=""
        maxCount={LIMITS.statKeysPerSport}
        autoCapitalize="none"
      />
    </Form>
  );
}
