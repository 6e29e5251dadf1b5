import cloudOffOutline from '@iconify-icons/mdi/cloud-off-outline';
import moment from 'moment';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {View} from 'react-native';
import {useIsOffline} from '../../redux/hooks';
import {READABLE_WIDTH, SCREEN_PADDING} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {joinCaption} from '../../utils/text';
import {formatLongDay, getLocalDay} from '../../utils/time';
import {Column, Row} from '../Flex';
import {Icon} from '../Icon';
import {Text} from '../Text';

interface DataSource {
  updatedAt: number;
}

const SetSourcesContext = createContext<Dispatch<SetStateAction<DataSource[]>> | null>(null);

/** Reports when the data that a component shows was fetched, for the screen's offline label. */
export function useReportUpdatedAt(updatedAt: number | undefined): void {
  const setSources = use(SetSourcesContext);
  useEffect(() => {
    if (updatedAt === undefined) {
      return undefined;
    }
    const source = {updatedAt};
    setSources?.(sources => [...sources, source]);
    return () => setSources?.(sources => sources.filter(other => other !== source));
  }, [setSources, updatedAt]);
}

function OfflineLabel({updatedAt}: {updatedAt: number | null}) {
  const styles = useStyles();
  const isFromEarlierDay = updatedAt !== null && getLocalDay(updatedAt) !== getLocalDay();
  return (
    <View role="status" style={styles.band}>
      <Row gap={12} style={styles.label}>
        <Icon source={cloudOffOutline} color="warning" />
        <Column grow>
          <Text variant="captionStrong">
            {updatedAt === null
              ? 'Offline'
              : `Offline – last updated ${moment(updatedAt).format('HH:mm')}`}
          </Text>
          <Text variant="small">
            {joinCaption(
              isFromEarlierDay && formatLongDay(updatedAt),
              "You can't make changes until you're back online.",
            )}
          </Text>
        </Column>
      </Row>
    </View>
  );
}

/** While offline, labels `children` with the time of the oldest data among them. */
export function OfflineBoundary({children}: PropsWithChildren) {
  const isOffline = useIsOffline();
  const [sources, setSources] = useState<DataSource[]>([]);
  const updatedAt =
    sources.length > 0 ? Math.min(...sources.map(source => source.updatedAt)) : null;
  return (
    <SetSourcesContext value={setSources}>
      {isOffline && <OfflineLabel updatedAt={updatedAt} />}
      {children}
    </SetSourcesContext>
  );
}

const useStyles = createThemedStyles(palette => ({
  band: {backgroundColor: palette.warningTint},
  label: {...READABLE_WIDTH, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8},
}));
