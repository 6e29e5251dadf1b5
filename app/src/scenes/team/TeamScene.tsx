import {isCompetingEntry} from '@pinnie/contract/leagueEntries';
import type {StaticScreenProps} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollBody} from '../../components/screen/Body';
import {QueryView} from '../../components/screen/QueryView';
import {Screen} from '../../components/screen/Screen';
import {TeamRecordCard} from '../../components/stats/TeamRecordCard';
import {TeamScoringSection} from '../../components/stats/TeamScoringSection';
import {findDefaultEntry} from '../../components/teams/entryText';
import {JoinRequestSection} from '../../components/teams/JoinRequestSection';
import {useGetTeamQuery} from '../../repositories/teams';
import {LeaguePicker} from './LeaguePicker';
import {RegistrationCards} from './RegistrationCards';
import {RosterSection} from './RosterSection';
import {TeamActions} from './TeamActions';
import {TeamGamesSections} from './TeamGamesSections';
import {TeamHeader} from './TeamHeader';
import {TeamMenu} from './TeamMenu';

export default function TeamScene({
  route: {params},
}: StaticScreenProps<{teamId: string; leagueId?: string}>) {
  const {teamId} = params;
  const query = useGetTeamQuery(params);
  const [selectedLeagueId, setSelectedLeagueId] = useState(params.leagueId);
  const entries = query.data?.entries ?? [];
  const entry =
    entries.find(({leagueId}) => leagueId === selectedLeagueId) ?? findDefaultEntry(entries);
  const seasonKey = entry && isCompetingEntry(entry) ? {teamId, leagueId: entry.leagueId} : null;

  return (
    <Screen title="Team" actions={query.data && <TeamMenu team={query.data} entry={entry} />}>
      <QueryView query={query}>
        {team => (
          <ScrollBody>
            <TeamHeader team={team} entry={entry} />
            <TeamActions team={team} />
            <RegistrationCards team={team} />
            {entry && entries.length > 1 && (
              <LeaguePicker
                entries={entries}
                value={entry.leagueId}
                onChange={setSelectedLeagueId}
              />
            )}
            {seasonKey && <TeamRecordCard {...seasonKey} />}
            <JoinRequestSection kind="receivedRequests" teamId={teamId} />
            <RosterSection team={team} entry={entry} />
            <JoinRequestSection kind="sentInvites" teamId={teamId} />
            {seasonKey && <TeamGamesSections {...seasonKey} />}
            {seasonKey && <TeamScoringSection {...seasonKey} />}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
