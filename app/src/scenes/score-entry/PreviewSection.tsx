import accessPoint from '@iconify-icons/mdi/access-point';
import lightningBoltOutline from '@iconify-icons/mdi/lightning-bolt-outline';
import type {Game} from '@pinnie/contract/games';
import type {ResultRequest} from '@pinnie/contract/results';
import {skipToken} from '@reduxjs/toolkit/query';
import {StyleSheet} from 'react-native';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {getErrorMessage} from '../../networking/apiError';
import {usePreviewResultQuery} from '../../repositories/results';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {describePreview} from './describePreview';

interface PreviewSectionProps {
  game: Game;
  /** Memoized; null while the form cannot be saved. */
  request: ResultRequest | null;
}

export function PreviewSection({game, request}: PreviewSectionProps) {
  const settledRequest = useDebouncedValue(request);
  const {data: preview, error} = usePreviewResultQuery(
    settledRequest ? {...settledRequest, gameId: game.id, leagueId: game.leagueId} : skipToken,
  );
  const isLive = request?.action === 'score' && !request.final;

  function renderLines() {
    if (request && preview && !error) {
      return describePreview(game, preview).map(line => <ListRow key={line.title} {...line} />);
    }
    const pendingMessage = error ? getErrorMessage(error) : 'Working it out…';
    return (
      <Text color="muted" style={styles.message}>
        {request ? pendingMessage : 'Enter a result to see its effect before you save.'}
      </Text>
    );
  }

  return (
    <Section title="What this changes" icon={lightningBoltOutline}>
      <ListCard>
        {isLive && (
          <ListRow
            icon={accessPoint}
            iconColor="danger"
            title="Everyone sees the running score"
            caption="It doesn’t count until it is final"
          />
        )}
        {renderLines()}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({message: {paddingVertical: 12}});
