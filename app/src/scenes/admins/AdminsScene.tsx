import {Screen} from '../../components/screen/Screen';

export default function AdminsScene() {
  return <Screen title="Admins" />;
}
