import {Screen} from '../../components/screen/Screen';

export default function MakeupsScene() {
  return <Screen title="Makeups" />;
}
