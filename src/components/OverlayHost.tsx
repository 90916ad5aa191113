import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useEffect, useId, useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {colors, radii, shadows, sizes, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {confirmationStore} from './confirmation';
import {ConfirmationDialog} from './ConfirmationDialog';
import {Icon} from './Icon';
import {Row} from './Layout';
import type {ToastOptions} from './toast';
import {Touchable} from './Touchable';

const TOAST_ICONS = {success: CircleCheck, warning: TriangleAlert, danger: CircleAlert, info: Info};
/** Clears the tab bar and a footer's button. */
const TOAST_BOTTOM_OFFSET = 92;
/** A toast that slides in crosses the footer, where it would intercept a press. */
const TOAST_ANIMATION = {type: 'timing', duration: 0} as const;

function renderToast({
  text1,
  props: {tone = 'success', action},
  isVisible,
  hide,
}: ToastConfigParams<ToastOptions>) {
  const runAction = () => {
    hide();
    action?.onPress();
  };
  return (
    isVisible && (
      <Row role="status" style={[styles.toast, tone === 'danger' && styles.dangerToast]}>
        <Icon icon={TOAST_ICONS[tone]} color="textInverse" />
        <AppText variant="label" color="textInverse" grow style={styles.message}>
          {text1}
        </AppText>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <AppText variant="labelBold" color={tone === 'danger' ? 'textInverse' : 'primary'}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
    )
  );
}

const TOAST_RENDERERS = {message: renderToast};

/** Shows toasts and confirmation dialogs. The app has one, and so has each sheet, which covers the app's. */
export function OverlayHost({toastPosition = 'bottom'}: {toastPosition?: 'top' | 'bottom'}) {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const request = useSyncExternalStore(confirmationStore.subscribe, () =>
    confirmationStore.getRequest(hostId),
  );
  useEffect(() => confirmationStore.registerHost(hostId), [hostId]);
  return (
    <>
      <Toast
        config={TOAST_RENDERERS}
        type="message"
        animationConfig={TOAST_ANIMATION}
        position={toastPosition}
        topOffset={insets.top + spacing.xs}
        bottomOffset={insets.bottom + TOAST_BOTTOM_OFFSET}
      />
      {request && <ConfirmationDialog {...request} />}
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '90%',
    maxWidth: 480,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.text,
    boxShadow: shadows.card,
  },
  dangerToast: {backgroundColor: colors.danger},
  message: {paddingVertical: 14},
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
