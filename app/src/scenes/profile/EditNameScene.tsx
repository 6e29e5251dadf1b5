import {updateUserSchema} from '@pinnie/contract/accounts';
import {useNavigation} from '@react-navigation/native';
import {DisplayNameField} from '../../components/forms/DisplayNameField';
import {Form} from '../../components/forms/Form';
import {useForm} from '../../components/forms/useForm';
import {showSuccessToast} from '../../components/overlays/toasts';
import {Screen} from '../../components/screen/Screen';
import {useCurrentUser, useUpdateCurrentUserMutation} from '../../repositories/currentUser';

export default function EditNameScene() {
  const navigation = useNavigation();
  const {displayName} = useCurrentUser();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const form = useForm({
    schema: updateUserSchema,
    initialValues: {displayName},
    async onSubmit(request) {
      await updateCurrentUser(request).unwrap();
      showSuccessToast('Saved your name.');
      navigation.goBack();
    },
  });
  return (
    <Screen kind="form" title="Edit name">
      <Form form={form} submitLabel="Save name">
        <DisplayNameField autoFocus />
      </Form>
    </Screen>
  );
}
