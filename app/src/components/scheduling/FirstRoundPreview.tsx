import debugStepOver from '@iconify-icons/mdi/debug-step-over';
import tournament from '@iconify-icons/mdi/tournament';
import {StyleSheet} from 'react-native';
import {useGetFirstRoundQuery} from '../../repositories/seeding';
import {Badge} from '../Badge';
import {Card} from '../Card';
import {Column, Row} from '../Flex';
import {TeamLine} from '../games/TeamLine';
import {QueryView} from '../screen/QueryView';
import {Section} from '../Section';
import {Text} from '../Text';
import type {SeededTeam} from './SeedRow';

/** `teams` lists the best seed first. */
export function FirstRoundPreview({teams}: {teams: SeededTeam[]}) {
  function renderSeed(seed: number) {
    const team = teams[seed - 1];
    return (
      team && (
        <Row key={seed} gap={8}>
          <Text variant="captionStrong" color="muted" style={styles.seed}>
            {seed}
          </Text>
          <TeamLine grow teamId={team.teamId} name={team.teamName} />
        </Row>
      )
    );
  }

  return (
    <QueryView query={useGetFirstRoundQuery(teams.length)}>
      {({roundName, games, byeSeeds}) => (
        <>
          <Section title={roundName} icon={tournament}>
            {games.map(({label, seeds}) => (
              <Card key={label}>
                <Row gap={8} role="group" aria-label={label}>
                  <Column grow gap={8}>
                    {seeds.map(renderSeed)}
                  </Column>
                  <Badge label={label} tone="neutral" />
                </Row>
              </Card>
            ))}
          </Section>
          {byeSeeds.length > 0 && (
            <Section title="Bye to the next round" icon={debugStepOver}>
              <Card gap={8}>{byeSeeds.map(renderSeed)}</Card>
            </Section>
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({seed: {minWidth: 20}});
