import doorOpen from '@iconify-icons/mdi/door-open';
import eyeOffOutline from '@iconify-icons/mdi/eye-off-outline';
import flagCheckered from '@iconify-icons/mdi/flag-checkered';
import playCircleOutline from '@iconify-icons/mdi/play-circle-outline';
import restore from '@iconify-icons/mdi/restore';
import type {League, LeagueProgress, LeagueStatus} from '@pinnie/contract/leagues';
import {compact} from 'es-toolkit/array/compact';
import {useSave} from '../../components/forms/useSave';
import type {IconSource} from '../../components/Icon';
import {useConfirm} from '../../components/overlays/ConfirmProvider';
import type {MenuAction} from '../../components/overlays/menu';
import {useUpdateLeagueMutation} from '../../repositories/leagues';

/** A change of status. `effect` is shown when the admin is asked to confirm it. */
export interface Transition {
  status: LeagueStatus;
  label: string;
  icon: IconSource;
  effect: string;
}

export const TRANSITIONS = {
  openRegistration: {
    status: 'registration',
    label: 'Open registration',
    icon: doorOpen,
    effect:
      'Everyone at your school will see it, and teams can register between its registration dates.',
  },
  returnToDraft: {
    status: 'draft',
    label: 'Move back to draft',
    icon: eyeOffOutline,
    effect: 'Only admins will see it.',
  },
  startSeason: {
    status: 'active',
    label: 'Start the season',
    icon: playCircleOutline,
    effect: 'This closes registration to new teams.',
  },
  reopenRegistration: {
    status: 'registration',
    label: 'Reopen registration',
    icon: doorOpen,
    effect:
      'New teams can register until the last day of registration. If that day has passed, change it in the settings.',
  },
  finishSeason: {
    status: 'completed',
    label: 'Finish the season',
    icon: flagCheckered,
    effect:
      "The standings and today's rosters are kept as they are. Cancelled games leave the make-up list.",
  },
  reopenSeason: {
    status: 'active',
    label: 'Reopen the season',
    icon: restore,
    effect: "You can post games again. The rosters that it ended with are replaced by today's.",
  },
} satisfies Record<string, Transition>;

/** A tournament starts when it is seeded and finishes with its final, so it has fewer. */
export function listTransitions(
  {type, status, teamCount}: League,
  {gameCount, remainingGameCount}: LeagueProgress,
): Transition[] {
  const isLeague = type === 'league';
  return compact<Transition | false>([
    status === 'draft' && TRANSITIONS.openRegistration,
    status === 'registration' && isLeague && teamCount >= 2 && TRANSITIONS.startSeason,
    status === 'registration' && teamCount === 0 && TRANSITIONS.returnToDraft,
    status === 'active' && (isLeague || gameCount === 0) && TRANSITIONS.reopenRegistration,
    status === 'active' && isLeague && remainingGameCount === 0 && TRANSITIONS.finishSeason,
    status === 'completed' && isLeague && TRANSITIONS.reopenSeason,
  ]);
}

/** Returns a function that builds the action which confirms and saves a transition. */
export function useTransitionAction(leagueId: string) {
  const confirm = useConfirm();
  const [updateLeague] = useUpdateLeagueMutation();
  const [saveStatus, isSaving] = useSave((status: LeagueStatus) =>
    updateLeague({leagueId, status}).unwrap(),
  );

  const buildAction = ({status, label, icon, effect}: Transition): MenuAction => ({
    label,
    icon,
    writes: true,
    async onPress() {
      if (await confirm({title: `${label}?`, message: effect, confirmLabel: label})) {
        await saveStatus(status);
      }
    },
  });
  return [buildAction, isSaving] as const;
}
