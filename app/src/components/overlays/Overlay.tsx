import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsWideWindow} from '../../styles/layout';
import {createThemedStyles} from '../../styles/theme';

interface OverlayProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  /** A wide window centers both placements. */
  placement: 'center' | 'bottom';
  onClose(): void;
}

/** A modal surface over a backdrop. It is open for as long as it is mounted. */
export function Overlay({label, placement, onClose, children}: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCentered = useIsWideWindow() || placement === 'center';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // iOS cannot present a modal while another is fading out, as when one question follows another.
      animationType={Platform.OS === 'ios' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, isCentered && styles.centeredBackdrop]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.surface,
            isCentered ? styles.centeredSurface : {paddingBottom: insets.bottom},
          ]}>
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(palette => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: palette.backdrop,
  },
  centeredBackdrop: {justifyContent: 'center', paddingHorizontal: 24},
  surface: {
    width: '100%',
    maxWidth: 560,
    maxHeight: '85%',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: palette.card,
  },
  centeredSurface: {maxWidth: 440, borderRadius: 20},
  content: {gap: 12, padding: 20},
}));
