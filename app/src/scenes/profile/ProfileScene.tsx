import {Screen} from '../../components/screen/Screen';

export default function ProfileScene() {
  return <Screen kind="tab" title="Profile" />;
}
