import type {League} from '@pinnie/contract/leagues';
import {xor} from 'es-toolkit/array/xor';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip} from '../../components/Chip';
import {FilterChip} from '../../components/FilterChip';
import {Column} from '../../components/Flex';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SCREEN_PADDING} from '../../styles/layout';
import type {LeagueFilters} from './leagueFilters';

const TYPE_CHOICES = [
  {value: null, label: 'All'},
  {value: 'league', label: 'Leagues'},
  {value: 'tournament', label: 'Tournaments'},
] as const;

const STATUS_CHOICES = [
  {value: 'registration', label: 'Open'},
  {value: 'active', label: 'In season'},
  {value: 'completed', label: 'Finished'},
] as const;

interface LeagueFilterBarProps {
  leagues: League[];
  filters: LeagueFilters;
  onChange(filters: LeagueFilters): void;
}

export function LeagueFilterBar({leagues, filters, onChange}: LeagueFilterBarProps) {
  return (
    <Column gap={8}>
      <SegmentedControl
        label="Type"
        choices={TYPE_CHOICES}
        value={filters.type}
        onChange={type => onChange({...filters, type})}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}>
        <FilterChip
          label="Sport"
          allLabel="All sports"
          values={leagues.map(league => league.sport).sort()}
          value={filters.sport}
          onChange={sport => onChange({...filters, sport})}
        />
        {STATUS_CHOICES.map(({value, label}) => (
          <Chip
            key={value}
            label={label}
            isSelected={filters.statuses.includes(value)}
            onPress={() => onChange({...filters, statuses: xor(filters.statuses, [value])})}
          />
        ))}
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -SCREEN_PADDING, marginBottom: -4},
  chips: {gap: 8, paddingHorizontal: SCREEN_PADDING},
});
