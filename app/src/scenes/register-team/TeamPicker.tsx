import plus from '@iconify-icons/mdi/plus';
import radioboxBlank from '@iconify-icons/mdi/radiobox-blank';
import radioboxMarked from '@iconify-icons/mdi/radiobox-marked';
import type {OwnTeam} from '@pinnie/contract/teams';
import {formatCount} from '@pinnie/contract/wording';
import {StyleSheet, View} from 'react-native';
import {ListCard} from '../../components/Card';
import {Crest} from '../../components/Crest';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';

interface TeamPickerProps {
  teams: OwnTeam[];
  /** Null selects a new team. */
  value: string | null;
  onChange(teamId: string | null): void;
}

export function TeamPicker({teams, value, onChange}: TeamPickerProps) {
  const getRadioProps = (teamId: string | null) => ({
    role: 'radio' as const,
    'aria-checked': teamId === value,
    trailing:
      teamId === value ? (
        <Icon source={radioboxMarked} color="primary" />
      ) : (
        <Icon source={radioboxBlank} color="outline" />
      ),
    onPress: () => onChange(teamId),
  });
  return (
    <View role="radiogroup" aria-label="Team">
      <ListCard>
        {teams.map(({id, name, memberCount}) => (
          <ListRow
            key={id}
            title={name}
            caption={formatCount(memberCount, 'player')}
            leading={<Crest teamId={id} name={name} />}
            {...getRadioProps(id)}
          />
        ))}
        <ListRow
          title="New team"
          leading={
            <View style={styles.newTeamIcon}>
              <Icon source={plus} size={24} color="primary" />
            </View>
          }
          {...getRadioProps(null)}
        />
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({newTeamIcon: {padding: 8}});
