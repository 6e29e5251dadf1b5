import calendarCheckOutline from '@iconify-icons/mdi/calendar-check-outline';
import type {SchedulePreview} from '@pinnie/contract/scheduling';
import {formatCount} from '@pinnie/contract/wording';
import {StackActions, useNavigation, usePreventRemove} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {useSave} from '../../components/forms/useSave';
import {GroupHeading} from '../../components/GroupHeading';
import {showSuccessToast} from '../../components/overlays/toasts';
import {ListBody} from '../../components/screen/Body';
import {EmptyState} from '../../components/screen/EmptyState';
import {Footer} from '../../components/screen/Footer';
import {usePublishScheduleMutation, type ScheduleRequest} from '../../repositories/scheduling';
import {formatLongDay} from '../../utils/time';
import {PlannedGameCard, type PreviewedGame} from './PlannedGameCard';
import {PlanSummary} from './PlanSummary';

interface PlanPreviewProps {
  request: ScheduleRequest;
  preview: SchedulePreview;
  onEdit(): void;
}

function getGroupTitle({startsAt}: PreviewedGame): string {
  return startsAt ? formatLongDay(startsAt) : 'Left over';
}

export function PlanPreview({request, preview, onEdit}: PlanPreviewProps) {
  const navigation = useNavigation();
  const [sendSchedule] = usePublishScheduleMutation();
  const [publishSchedule, isPublishing] = useSave(async () => {
    await sendSchedule(request).unwrap();
    showSuccessToast('Published the schedule.');
    const tab = request.leagueType === 'tournament' ? 'bracket' : 'schedule';
    navigation.dispatch(StackActions.popTo('League', {leagueId: request.leagueId, tab}));
  });
  // Going back returns to the form, which still holds the plan.
  usePreventRemove(!isPublishing, onEdit);

  const games: PreviewedGame[] = [...preview.leftoverGames, ...preview.games];
  const isPublishable = preview.games.length > 0 && preview.leftoverGames.length === 0;

  return (
    <>
      <ListBody
        data={games}
        ListHeaderComponent={<PlanSummary preview={preview} />}
        renderItem={({item: game, index}) => {
          const previousGame = games[index - 1];
          const startsGroup = !previousGame || getGroupTitle(previousGame) !== getGroupTitle(game);
          return (
            <>
              {startsGroup && <GroupHeading title={getGroupTitle(game)} />}
              <PlannedGameCard game={game} />
            </>
          );
        }}
        ListEmptyComponent={
          <EmptyState
            icon={calendarCheckOutline}
            title="Nothing to add"
            message="Every game of this plan is already on the schedule."
          />
        }
      />
      <Footer>
        {isPublishable && (
          <Button
            writes
            label={`Publish ${formatCount(games.length, 'game')}`}
            isBusy={isPublishing}
            onPress={publishSchedule}
          />
        )}
        {/* This takes the position of the Preview button, so that a double tap cannot publish. */}
        <Button
          label="Change the plan"
          variant={isPublishable ? 'link' : 'primary'}
          size={isPublishable ? 'small' : 'large'}
          disabled={isPublishing}
          onPress={onEdit}
        />
      </Footer>
    </>
  );
}
