import {Screen} from '../../components/screen/Screen';

export default function MessagesScene() {
  return <Screen kind="tab" title="Messages" />;
}
