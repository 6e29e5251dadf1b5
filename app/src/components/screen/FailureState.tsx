import cloudOffOutline from '@iconify-icons/mdi/cloud-off-outline';
import helpCircleOutline from '@iconify-icons/mdi/help-circle-outline';
import {getErrorMessage, isRefusal} from '../../networking/apiError';
import {Button} from '../Button';
import {EmptyState} from './EmptyState';

export function FailureState({error, onRetry}: {error: unknown; onRetry(): void}) {
  return (
    <EmptyState
      icon={isRefusal(error) ? helpCircleOutline : cloudOffOutline}
      title={isRefusal(error) ? "This isn't available" : "This didn't load"}
      message={getErrorMessage(error)}
      action={<Button label="Retry" onPress={onRetry} />}
    />
  );
}
