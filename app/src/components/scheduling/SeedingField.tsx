import {useFormikContext} from 'formik';
import {useCallback, useState, type ReactNode} from 'react';
import {ListCard} from '../Card';
import {Row} from '../Flex';
import {FieldError} from '../forms/FieldFrame';
import {useFormValue} from '../forms/useFormValue';
import {SegmentedControl} from '../SegmentedControl';
import {Text} from '../Text';
import {FirstRoundPreview} from './FirstRoundPreview';
import {SeedRow, type SeededTeam} from './SeedRow';

const VIEW_CHOICES = [
  {value: 'seeds', label: 'Seeds'},
  {value: 'matchups', label: 'Matchups'},
];

interface SeedingFieldProps {
  /** The teams that `teamIds` can refer to, in any order. */
  teams: SeededTeam[];
  /** A small button above the list. */
  action?: ReactNode;
}

/** Reorders the form's `teamIds`, best seed first, and previews the first round that they make. */
export function SeedingField({teams, action}: SeedingFieldProps) {
  const {setValues} = useFormikContext<{teamIds: string[]}>();
  const {value: teamIds, error} = useFormValue<string[]>('teamIds');
  const [view, setView] = useState('seeds');
  const seededTeams = teamIds.flatMap(teamId => teams.find(team => team.teamId === teamId) ?? []);

  // A stable callback lets a move render only the rows whose seed changed.
  const moveTeam = useCallback(
    (teamId: string, seed: number) =>
      setValues(values => {
        const otherIds = values.teamIds.filter(otherId => otherId !== teamId);
        return {
          ...values,
          teamIds: [...otherIds.slice(0, seed - 1), teamId, ...otherIds.slice(seed - 1)],
        };
      }),
    [setValues],
  );

  return (
    <>
      <SegmentedControl label="View" choices={VIEW_CHOICES} value={view} onChange={setView} />
      <Row gap={12}>
        <Text variant="caption" color="muted" grow>
          {view === 'seeds'
            ? 'Use the arrows, or tap a number to pick any seed.'
            : 'The best seeds meet last, and get any byes.'}
        </Text>
        {action}
      </Row>
      <FieldError error={error} />
      {view === 'seeds' ? (
        <ListCard>
          {seededTeams.map((team, index) => (
            <SeedRow
              key={team.teamId}
              {...team}
              seed={index + 1}
              seedCount={seededTeams.length}
              onMove={moveTeam}
            />
          ))}
        </ListCard>
      ) : (
        <FirstRoundPreview teams={seededTeams} />
      )}
    </>
  );
}
