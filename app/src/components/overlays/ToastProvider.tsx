import {
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {KeyboardAvoidingView, StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {TAB_BAR_HEIGHT} from '../../styles/layout';
import {createRequiredContext} from '../../utils/createRequiredContext';
import {TOAST_CONFIG} from './toasts';

const TOAST_MARGIN = 12;
const MIN_TOAST_AREA_HEIGHT = 92;

/** The heights that toasts must clear, by the id of the component that reported each. */
type Clearances = Record<string, number>;

const [SetClearancesContext, useSetClearances] =
  createRequiredContext<Dispatch<SetStateAction<Clearances>>>('SetClearancesContext');

/** Returns the `onLayout` of a view at the bottom of the window that toasts must not cover. */
export function useToastClearance({isEnabled}: {isEnabled: boolean}) {
  const id = useId();
  const setClearances = useSetClearances();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    setClearances(clearances => ({...clearances, [id]: height}));
    return () => setClearances(({[id]: _removed, ...others}) => others);
  }, [height, id, isEnabled, setClearances]);

  return ({nativeEvent}: LayoutChangeEvent) => setHeight(nativeEvent.layout.height);
}

/** Shows toasts above the tab bar, the focused screen's footer and the keyboard. */
export function ToastProvider({children}: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [clearances, setClearances] = useState<Clearances>({});
  const clearance = Math.max(insets.bottom + TAB_BAR_HEIGHT, ...Object.values(clearances));
  return (
    <SetClearancesContext value={setClearances}>
      {children}
      {/* The library's `avoidKeyboard` works only on iOS. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[StyleSheet.absoluteFill, styles.layer]}>
        <View style={[styles.toastArea, {minHeight: insets.top + MIN_TOAST_AREA_HEIGHT}]}>
          <Toast
            config={TOAST_CONFIG}
            position="bottom"
            bottomOffset={TOAST_MARGIN}
            avoidKeyboard={false}
          />
        </View>
        <View style={[styles.spacer, {height: clearance}]} />
      </KeyboardAvoidingView>
    </SetClearancesContext>
  );
}

const styles = StyleSheet.create({
  layer: {overflow: 'hidden', pointerEvents: 'box-none'},
  toastArea: {flexGrow: 1, pointerEvents: 'box-none'},
  spacer: {flexShrink: 1, width: 0},
});
