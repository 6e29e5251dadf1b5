import {Screen} from '../../components/screen/Screen';

export default function TeamsScene() {
  return <Screen kind="tab" title="Teams" />;
}
