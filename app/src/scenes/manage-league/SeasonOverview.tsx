import type {League, LeagueProgress, LeagueStatus} from '@pinnie/contract/leagues';
import {View} from 'react-native';
import {Column, Row} from '../../components/Flex';
import {Text} from '../../components/Text';
import {READABLE_WIDTH, SCREEN_PADDING} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import type {NextStep} from './getNextStep';

const STAGES: {status: LeagueStatus; label: string}[] = [
  {status: 'draft', label: 'Draft'},
  {status: 'registration', label: 'Registration'},
  {status: 'active', label: 'In season'},
  {status: 'completed', label: 'Finished'},
];

function listFigures({maxTeams, registrationWindow}: League, progress: LeagueProgress) {
  const {gameCount, remainingGameCount, cancelledGameCount} = progress;
  const teams = {label: 'Teams', value: `${progress.approvedTeamCount} of ${maxTeams}`};
  if (gameCount === 0) {
    return [
      teams,
      registrationWindow === 'closed'
        ? {label: 'Waiting', value: progress.pendingTeamCount}
        : {label: 'Forming', value: progress.formingTeamCount},
      {label: 'Free agents', value: progress.freeAgentCount},
    ];
  }
  const playedGameCount = gameCount - remainingGameCount - cancelledGameCount;
  return [
    teams,
    {label: 'Games played', value: `${playedGameCount} of ${gameCount}`},
    {label: 'Cancelled', value: cancelledGameCount},
  ];
}

function StageIndicator({status}: {status: LeagueStatus}) {
  const styles = useStyles();
  const currentIndex = STAGES.findIndex(stage => stage.status === status);
  return (
    <Row
      accessible
      role="img"
      aria-label={`Stage ${currentIndex + 1} of ${STAGES.length}: ${STAGES[currentIndex]?.label}`}
      gap={4}
      align="flex-start">
      {STAGES.map(({label}, index) => (
        <Column key={label} grow gap={6}>
          <View style={[styles.stageBar, index <= currentIndex && styles.reachedStageBar]} />
          <Text
            variant={index === currentIndex ? 'smallStrong' : 'small'}
            color={index === currentIndex ? 'onFill' : 'onScoreboardMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

interface SeasonOverviewProps {
  league: League;
  progress: LeagueProgress;
  nextStep: NextStep;
}

export function SeasonOverview({league, progress, nextStep}: SeasonOverviewProps) {
  const styles = useStyles();
  return (
    <View style={styles.background}>
      <Column gap={16} style={styles.content}>
        <StageIndicator status={league.status} />
        <Column gap={4}>
          <Text role="heading" aria-level={2} variant="title" color="onFill">
            {nextStep.title}
          </Text>
          <Text color="onFillMuted">{nextStep.message}</Text>
        </Column>
        <Row gap={8} align="flex-start" style={styles.figures}>
          {listFigures(league, progress).map(({label, value}) => (
            <Column key={label} accessible grow>
              <Text variant="numeral" color="onFill">
                {value}
              </Text>
              <Text variant="caption" color="onScoreboardMuted">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  background: {backgroundColor: palette.scoreboard},
  content: {...READABLE_WIDTH, paddingHorizontal: SCREEN_PADDING, paddingVertical: 20},
  stageBar: {height: 6, borderRadius: 3, backgroundColor: palette.lineOnFill},
  reachedStageBar: {backgroundColor: palette.accent},
  figures: {paddingTop: 16, borderTopWidth: 1, borderColor: palette.lineOnFill},
}));
