import {LIMITS} from '@pinnie/contract/limits';
import {SwitchField} from '../forms/SwitchField';
import {TextField} from '../forms/TextField';

export const NEW_TEAM_VALUES = {name: '', openToRequests: true};

export function TeamFields({autoFocus}: {autoFocus?: boolean}) {
  return (
    <>
      <TextField
        name="name"
        label="Team name"
        hint={`${LIMITS.teamNameMinLength} to ${LIMITS.teamNameLength} characters`}
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={autoFocus}
      />
      <SwitchField
        name="openToRequests"
        label="Open to requests"
        hint="Players can find the team and ask to join."
      />
    </>
  );
}
