import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useListVenuesQuery} from '../../repositories/scheduling';
import {Button} from '../Button';
import {Chip} from '../Chip';
import {Row} from '../Flex';

const COLLAPSED_VENUE_COUNT = 6;

interface VenueChipsProps {
  selectedVenues: string[];
  onPress(venue: string): void;
}

/** Offers the venues that the school already uses, most used first. */
export function VenueChips({selectedVenues, onPress}: VenueChipsProps) {
  const {data: venues = []} = useListVenuesQuery();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleVenues = isExpanded ? venues : venues.slice(0, COLLAPSED_VENUE_COUNT);
  return (
    venues.length > 0 && (
      <Row wrap role="group" aria-label="Venues in use" style={styles.chips}>
        {visibleVenues.map(venue => (
          <Chip
            key={venue}
            label={venue}
            isSelected={selectedVenues.includes(venue)}
            onPress={() => onPress(venue)}
          />
        ))}
        {visibleVenues.length < venues.length && (
          <Button
            label="More venues"
            variant="link"
            size="small"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    )
  );
}

const styles = StyleSheet.create({chips: {columnGap: 8}});
