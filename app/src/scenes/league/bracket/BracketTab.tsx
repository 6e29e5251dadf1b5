import tournament from '@iconify-icons/mdi/tournament';
import type {League} from '@pinnie/contract/leagues';
import {useEffect, useState} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {QueryView} from '../../../components/screen/QueryView';
import {useGetBracketQuery} from '../../../repositories/brackets';
import {UnpublishedState} from '../UnpublishedState';
import {BracketCanvas} from './BracketCanvas';
import {BracketList} from './BracketList';
import {ChampionCard} from './ChampionCard';

export default function BracketTab({league}: {league: League}) {
  const [showsList, setShowsList] = useState(false);

  useEffect(() => {
    // A browser cannot detect a screen reader, and react-native-web always reports one.
    if (Platform.OS !== 'web') {
      AccessibilityInfo.isScreenReaderEnabled().then(isEnabled => isEnabled && setShowsList(true));
    }
  }, []);

  return (
    <QueryView query={useGetBracketQuery(league.id)}>
      {bracket => {
        const final = bracket.games.at(-1);
        if (!final) {
          return <UnpublishedState league={league} icon={tournament} title="No bracket yet" />;
        }
        return (
          <>
            {bracket.championTeamId && (
              <ChampionCard final={final} teamId={bracket.championTeamId} />
            )}
            {showsList ? (
              <BracketList bracket={bracket} onShowTree={() => setShowsList(false)} />
            ) : (
              <BracketCanvas
                key={final.id}
                bracket={bracket}
                onShowList={() => setShowsList(true)}
              />
            )}
          </>
        );
      }}
    </QueryView>
  );
}
