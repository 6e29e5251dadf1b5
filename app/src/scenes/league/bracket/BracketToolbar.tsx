import crosshairsGps from '@iconify-icons/mdi/crosshairs-gps';
import fitToScreenOutline from '@iconify-icons/mdi/fit-to-screen-outline';
import formatListBulleted from '@iconify-icons/mdi/format-list-bulleted';
import minus from '@iconify-icons/mdi/minus';
import plus from '@iconify-icons/mdi/plus';
import type {Game} from '@pinnie/contract/games';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/Flex';
import {IconButton} from '../../../components/IconButton';
import {READABLE_WIDTH} from '../../../styles/layout';
import {createThemedStyles} from '../../../styles/theme';
import {getFocusPoint} from './geometry';
import type {CameraControls} from './useCamera';

export const TOOLBAR_HEIGHT = 68;
const ZOOM_STEP = 1.4;

interface BracketToolbarProps {
  controls: CameraControls;
  ownGame: Game | undefined;
  onShowList(): void;
}

export function BracketToolbar({controls, ownGame, onShowList}: BracketToolbarProps) {
  const styles = useStyles();
  const tools = [
    {icon: formatListBulleted, label: 'Show as a list', onPress: onShowList},
    {icon: minus, label: 'Zoom out', onPress: () => controls.zoomAtCenter(1 / ZOOM_STEP)},
    {icon: plus, label: 'Zoom in', onPress: () => controls.zoomAtCenter(ZOOM_STEP)},
    {icon: fitToScreenOutline, label: 'Fit the whole bracket', onPress: controls.fitContent},
  ];
  return (
    <Row gap={4} style={styles.toolbar}>
      <Row grow>
        {ownGame && (
          <Button
            label="My team"
            icon={crosshairsGps}
            variant="secondary"
            size="small"
            onPress={() => controls.focusPoint(getFocusPoint(ownGame))}
            style={styles.ownTeamButton}
          />
        )}
      </Row>
      {tools.map(tool => (
        <IconButton key={tool.label} variant="link" style={styles.tool} {...tool} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(palette => ({
  toolbar: {...READABLE_WIDTH, height: TOOLBAR_HEIGHT, paddingHorizontal: 12},
  ownTeamButton: {paddingHorizontal: 10, borderWidth: 1, borderColor: palette.primary},
  tool: {backgroundColor: palette.card, boxShadow: `0 2px 6px ${palette.shadow}`},
}));
