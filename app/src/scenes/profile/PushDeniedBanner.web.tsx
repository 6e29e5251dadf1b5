import bellOffOutline from '@iconify-icons/mdi/bell-off-outline';
import {Notice} from '../../components/Notice';

/** A page cannot open the browser's settings, so the banner gives directions. */
export function PushDeniedBanner() {
  const message =
    'Notification' in window
      ? 'Notifications are turned off for Pinnie in this browser. To turn them on, open the site settings from the icon beside the address and allow Notifications.'
      : "This browser can't show notifications. You'll still get a banner while Pinnie is open.";
  return <Notice tone="warning" icon={bellOffOutline} message={message} />;
}
