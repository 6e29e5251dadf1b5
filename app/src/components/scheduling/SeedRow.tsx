import arrowDown from '@iconify-icons/mdi/arrow-down';
import arrowUp from '@iconify-icons/mdi/arrow-up';
import {range} from 'es-toolkit/math/range';
import {memo} from 'react';
import {AccessibilityInfo} from 'react-native';
import {MIN_TARGET_SIZE, RADIUS} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {Row} from '../Flex';
import {IconButton} from '../IconButton';
import {ListRow} from '../ListRow';
import {ChoiceSheet} from '../overlays/ChoiceSheet';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

export interface SeededTeam {
  teamId: string;
  teamName: string;
  caption?: string;
}

interface SeedRowProps extends SeededTeam {
  seed: number;
  seedCount: number;
  onMove(teamId: string, seed: number): void;
}

/** The arrows move a team by one seed, and the seed's button moves it to any seed. */
export const SeedRow = memo(function SeedRow({
  teamId,
  teamName,
  caption,
  seed,
  seedCount,
  onMove,
}: SeedRowProps) {
  const styles = useStyles();

  function moveTeam(newSeed: number) {
    onMove(teamId, newSeed);
    AccessibilityInfo.announceForAccessibility(`${teamName} is now seed ${newSeed}`);
  }

  return (
    <ListRow
      title={teamName}
      caption={caption}
      leading={
        <ChoiceSheet
          label={`Seed for ${teamName}`}
          choices={range(1, seedCount + 1).map(value => ({value, label: `Seed ${value}`}))}
          value={seed}
          onChange={moveTeam}
          renderTrigger={openSheet => (
            <Touchable
              aria-label={`${teamName}, seed ${seed}`}
              onPress={openSheet}
              style={styles.seed}>
              <Text variant="numeral" color="primary">
                {seed}
              </Text>
            </Touchable>
          )}
        />
      }
      actions={
        <Row style={styles.arrows}>
          <IconButton
            icon={arrowUp}
            label={`Move ${teamName} up`}
            variant="link"
            disabled={seed === 1}
            onPress={() => moveTeam(seed - 1)}
          />
          <IconButton
            icon={arrowDown}
            label={`Move ${teamName} down`}
            variant="link"
            disabled={seed === seedCount}
            onPress={() => moveTeam(seed + 1)}
          />
        </Row>
      }
    />
  );
});

const useStyles = createThemedStyles(palette => ({
  seed: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: palette.primaryTint,
  },
  arrows: {marginRight: -10},
}));
