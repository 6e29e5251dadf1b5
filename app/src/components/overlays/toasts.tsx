import alertCircleOutline from '@iconify-icons/mdi/alert-circle-outline';
import checkCircleOutline from '@iconify-icons/mdi/check-circle-outline';
import {AccessibilityInfo} from 'react-native';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {MIN_TARGET_SIZE, RADIUS} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';
import {Row} from '../Flex';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 8000;

export function showSuccessToast(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({type: 'success', text1: message, visibilityTime: SUCCESS_DURATION_MS});
}

/** With `onRetry`, the toast stays until it is used, swiped away or hidden. */
export function showErrorToast(message: string, onRetry?: () => void): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'error',
    text1: message,
    autoHide: !onRetry,
    visibilityTime: ERROR_DURATION_MS,
    props: {onRetry},
  });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastContent({
  type,
  text1,
  isVisible,
  props: {onRetry},
}: ToastConfigParams<{onRetry?: () => void}>) {
  const styles = useStyles();
  const isError = type === 'error';
  return (
    isVisible && (
      <Row gap={12} role={isError ? 'alert' : 'status'} style={styles.toast}>
        <Icon
          source={isError ? alertCircleOutline : checkCircleOutline}
          color={isError ? 'accent' : 'onFill'}
        />
        <Text variant="caption" color="onFill" grow style={styles.message}>
          {text1}
        </Text>
        {onRetry && (
          <Touchable onPress={onRetry} style={styles.retryButton}>
            <Text variant="bodyStrong" color="accent">
              Retry
            </Text>
          </Touchable>
        )}
      </Row>
    )
  );
}

const renderToast: ToastConfig[string] = params => <ToastContent {...params} />;
export const TOAST_CONFIG = {success: renderToast, error: renderToast};

const useStyles = createThemedStyles(palette => ({
  toast: {
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: palette.lineOnFill,
    backgroundColor: palette.scoreboard,
  },
  message: {paddingVertical: 16},
  retryButton: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
