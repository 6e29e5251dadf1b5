import {Screen} from '../../components/screen/Screen';
import {useCreateSportMutation} from '../../repositories/sports';
import {SportForm} from './SportForm';

export default function CreateSportScene() {
  const [createSport] = useCreateSportMutation();
  return (
    <Screen kind="form" title="New sport">
      <SportForm
        initialValues={{name: '', icon: 'whistle', statKeys: []}}
        submitLabel="Add sport"
        saveSport={request => createSport(request).unwrap()}
      />
    </Screen>
  );
}
