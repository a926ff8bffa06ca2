import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsScreenFocused } from '../../hooks/query/useIsScreenFocused';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { SCREEN_MARGIN, SPACING } from '../../theme/spacing';
import { AppText } from './AppText';
import { RoundIconButton } from './RoundIconButton';
import { SheetBackground, SheetHandle } from './SheetFrame';
import { IsInSheetContext, RegisterOpenSheetContext } from './sheetContext';

interface SheetProps {
  visible: boolean;
  /** Called when the user closes the sheet, and never as a result of `visible` becoming false. */
  onDismiss: () => void;
  title?: string;
  /** Disables the closing gestures, and makes the close and back buttons ask first. */
  hasUnsavedChanges?: boolean;
  children: ReactNode;
}

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

function StaticBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} pressBehavior="none" />;
}

/** `aria-modal` hides only a view's siblings from VoiceOver, and this view is a sibling of the navigator. */
function ModalContainer({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/** Presents the modal on mount. On unmount, `BottomSheetModal` plays its own closing animation. */
function PresentedSheet({
  onDismiss,
  title,
  hasUnsavedChanges = false,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const insets = useSafeAreaInsets();
  const confirmDiscard = useDiscardConfirmation();
  const registerOpenSheet = useContext(RegisterOpenSheetContext);
  const modalRef = useRef<BottomSheetModal>(null);

  async function requestDismiss(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) onDismiss();
  }

  function handleModalDismiss(): void {
    const isMounted = modalRef.current !== null;
    if (isMounted) onDismiss();
  }

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);
  useEffect(() => registerOpenSheet?.(), [registerOpenSheet]);
  useBackHandler(true, () => void requestDismiss());

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enablePanDownToClose={!hasUnsavedChanges}
      containerComponent={ModalContainer}
      backdropComponent={hasUnsavedChanges ? StaticBackdrop : ClosingBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleModalDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          onAccessibilityEscape={() => void requestDismiss()}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          {title ? (
            <View style={styles.header}>
              <AppText variant="section" role="heading" style={styles.title}>
                {title}
              </AppText>
              <RoundIconButton
                icon="close"
                accessibilityLabel="Close"
                onPress={() => void requestDismiss()}
              />
            </View>
          ) : null}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** A modal bottom sheet as tall as its content. It hides while another screen covers its own. */
export function Sheet({ visible, ...sheetProps }: SheetProps): ReactElement | null {
  const isFocused = useIsScreenFocused();
  return visible && isFocused ? <PresentedSheet {...sheetProps} /> : null;
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
