import lightningBoltOutline from '@iconify-icons/mdi/lightning-bolt-outline';
import type {Game} from '@pinnie/contract/games';
import type {ResultRequest} from '@pinnie/contract/results';
import {skipToken} from '@reduxjs/toolkit/query';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Card, ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {getErrorMessage} from '../../networking/apiError';
import {usePreviewResultQuery} from '../../repositories/results';
import {usePalette} from '../../styles/theme';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {describePreview} from './describePreview';

interface PreviewSectionProps {
  game: Game;
  /** Memoized; null while the form cannot be saved. */
  request: ResultRequest | null;
}

export function PreviewSection({game, request}: PreviewSectionProps) {
  const palette = usePalette();
  const debouncedRequest = useDebouncedValue(request);
  const {
    data: preview,
    error,
    isFetching,
  } = usePreviewResultQuery(
    debouncedRequest ? {...debouncedRequest, gameId: game.id, leagueId: game.leagueId} : skipToken,
  );
  // Until the response for `request` arrives, `preview` describes an earlier input.
  const isOutdated = request !== null && (request !== debouncedRequest || isFetching);
  const lines = request && preview && !error ? describePreview(game, request, preview) : null;
  const pendingMessage = error && !isOutdated ? getErrorMessage(error) : 'Working it out…';

  return (
    <Section
      title="What this changes"
      icon={lightningBoltOutline}
      action={isOutdated && <ActivityIndicator aria-label="Updating" color={palette.primary} />}>
      {lines ? (
        <View aria-hidden={isOutdated} style={isOutdated && styles.outdated}>
          <ListCard>
            {lines.map(line => (
              <ListRow key={line.title} {...line} />
            ))}
          </ListCard>
        </View>
      ) : (
        <Card>
          <Text color="muted">
            {request ? pendingMessage : 'Enter a result to see its effect before you save.'}
          </Text>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({outdated: {opacity: 0.3}});
