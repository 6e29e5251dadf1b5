import {Screen} from '../../components/screen/Screen';

export default function ConsoleScene() {
  return <Screen title="Console" />;
}
