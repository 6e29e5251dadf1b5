import badminton from '@iconify-icons/mdi/badminton';
import baseball from '@iconify-icons/mdi/baseball';
import basketball from '@iconify-icons/mdi/basketball';
import disc from '@iconify-icons/mdi/disc';
import football from '@iconify-icons/mdi/football';
import gamepad from '@iconify-icons/mdi/gamepad-variant';
import handball from '@iconify-icons/mdi/handball';
import hockeySticks from '@iconify-icons/mdi/hockey-sticks';
import soccer from '@iconify-icons/mdi/soccer';
import tableTennis from '@iconify-icons/mdi/table-tennis';
import tennis from '@iconify-icons/mdi/tennis';
import volleyball from '@iconify-icons/mdi/volleyball';
import whistle from '@iconify-icons/mdi/whistle';
import type {SportIcon} from '@pinnie/contract/sports';
import {TONES, type Tone} from '../styles/palette';
import {usePalette} from '../styles/theme';
import {Column} from './Flex';
import {Icon, type IconSource} from './Icon';

const SPORT_STYLES: Record<SportIcon, {source: IconSource; tone: Tone}> = {
  soccer: {source: soccer, tone: 'win'},
  basketball: {source: basketball, tone: 'danger'},
  volleyball: {source: volleyball, tone: 'violet'},
  football: {source: football, tone: 'warning'},
  baseball: {source: baseball, tone: 'danger'},
  tennis: {source: tennis, tone: 'win'},
  badminton: {source: badminton, tone: 'primary'},
  tableTennis: {source: tableTennis, tone: 'danger'},
  hockey: {source: hockeySticks, tone: 'primary'},
  disc: {source: disc, tone: 'primary'},
  dodgeball: {source: handball, tone: 'warning'},
  esports: {source: gamepad, tone: 'violet'},
  whistle: {source: whistle, tone: 'neutral'},
};

export function SportTile({icon, size = 44}: {icon: SportIcon; size?: number}) {
  const palette = usePalette();
  const {source, tone} = SPORT_STYLES[icon];
  const {color, tint} = TONES[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{width: size, height: size, borderRadius: size / 4, backgroundColor: palette[tint]}}>
      <Icon source={source} size={size * 0.6} color={color} />
    </Column>
  );
}
