import type {LeagueEntry} from '@pinnie/contract/teams';
import {useUpdateRegistrationMutation} from '../../repositories/registrations';
import {useSave} from '../forms/useSave';
import {useConfirm} from '../overlays/ConfirmProvider';
import {showSuccessToast} from '../overlays/toasts';
import {useOverride} from '../overlays/useOverride';

/** Returns a function that confirms a withdrawal, and confirms again if it would forfeit games. */
export function useWithdrawTeam() {
  const confirm = useConfirm();
  const [updateRegistration] = useUpdateRegistrationMutation();
  const sendWithOverride = useOverride('gamesRemaining', {
    title: 'Forfeit the remaining games?',
    confirmLabel: 'Withdraw and forfeit',
    isDestructive: true,
  });

  const [withdrawTeam] = useSave(async (registrationId: string, teamName: string) => {
    const registration = await sendWithOverride(forfeitGames =>
      updateRegistration({registrationId, status: 'withdrawn', forfeitGames}).unwrap(),
    );
    if (registration) {
      showSuccessToast(`Withdrew ${teamName}.`);
    }
  });

  return async function confirmWithdrawal(registrationId: string, entry: LeagueEntry) {
    const isConfirmed = await confirm({
      title: `Withdraw ${entry.teamName}?`,
      message: `The team gives up its spot in ${entry.leagueName}.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      await withdrawTeam(registrationId, entry.teamName);
    }
  };
}
