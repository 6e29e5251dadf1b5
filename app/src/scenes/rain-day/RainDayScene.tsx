import {Screen} from '../../components/screen/Screen';

export default function RainDayScene() {
  return <Screen title="RainDay" />;
}
