import {TEAM_LIMITS} from '@pinnie/contract/teamLimits';
import {SwitchField} from '../forms/SwitchField';
import {TextField} from '../forms/TextField';

export const NEW_TEAM_VALUES = {name: '', openToRequests: true};

export function TeamFields() {
  return (
    <>
      <TextField
        name="name"
        label="Team name"
        hint={`${TEAM_LIMITS.nameMinLength} to ${TEAM_LIMITS.nameMaxLength} characters`}
        autoCapitalize="words"
        autoComplete="off"
      />
      <SwitchField
        name="openToRequests"
        label="Open to requests"
        hint="Players can find the team and ask to join."
      />
    </>
  );
}
