import {useOverride} from '../overlays/useOverride';

/** Shows a schedule clash that the server refused, and resends the request if the admin insists. */
export function useClashOverride() {
  return useOverride('scheduleClash', {
    title: 'That time has a clash',
    confirmLabel: 'Schedule anyway',
    cancelLabel: 'Go back',
  });
}
