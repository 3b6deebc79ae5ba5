import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, radii, sizes, spacing } from '@/constants/layout';
import { createStyles } from '@/constants/theme';

import { Button } from './Button';
import { DISCARD_PROMPT, DiscardChoices } from './DiscardChoices';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  children?: ReactNode;
  /** Adds a button that closes the sheet, directly under `children`. */
  cancelLabel?: string;
  /** Closing would lose the user's input, so the sheet asks first. */
  isDirty?: boolean;
  /** A request is pending. The sheet cannot be closed, because it is where a failure is shown. */
  isLoading?: boolean;
  onClose: () => void;
}

const ANIMATION_CONFIG = { duration: durationsMs.normal };
const FADE_IN_ANIMATION = { animationName: { from: { opacity: 0 } }, animationDuration: durationsMs.fast };

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/**
 * The native modal confines screen reader focus and handles the Android back button. The sheet's container
 * shrinks when the keyboard opens, so ordinary text fields stay visible.
 */
export function Sheet({
  isOpen,
  title,
  children,
  cancelLabel,
  isDirty,
  isLoading,
  onClose,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(() => {
    // KeyboardAvoidingView does not avoid a keyboard that was already open when it mounted.
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;

  function closeSheet(): void {
    setIsConfirmingDiscard(false);
    onClose();
  }

  function requestClose(): void {
    if (isLoading) return;
    Keyboard.dismiss();
    if (isDirty) setIsConfirmingDiscard(!isConfirmingDiscard);
    else closeSheet();
  }

  /** A tap that is meant to dismiss the keyboard must not also close the sheet. */
  function handleScrimPress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else requestClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.scrim, !isMotionReduced && FADE_IN_ANIMATION]}
        />
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.fill}>
          <Pressable aria-hidden tabIndex={-1} onPress={handleScrimPress} style={StyleSheet.absoluteFill} />
          <View style={[styles.container, { marginTop: insets.top + spacing.lg }]}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose={!isDirty && !isLoading}
              animationConfigs={ANIMATION_CONFIG}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              onClose={onClose}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <Stack gap="lg" style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                  <Row justify="space-between">
                    <Text role="heading" variant="heading">
                      {isConfirmingDiscard ? DISCARD_PROMPT.title : title}
                    </Text>
                    <IconButton icon="close" label="Close" onPress={requestClose} />
                  </Row>
                  {isConfirmingDiscard && (
                    <DiscardChoices onDiscard={closeSheet} onKeep={() => setIsConfirmingDiscard(false)} />
                  )}
                  <Stack gap="sm" style={isConfirmingDiscard && styles.hidden}>
                    <Stack gap="lg">{children}</Stack>
                    {cancelLabel ? (
                      <Button
                        label={cancelLabel}
                        variant="outline"
                        isDisabled={isLoading}
                        onPress={requestClose}
                      />
                    ) : null}
                  </Stack>
                </Stack>
              </BottomSheetScrollView>
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStyles((theme) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  scrim: { backgroundColor: theme.colors.scrim },
  container: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    pointerEvents: 'box-none',
  },
  background: {
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: theme.colors.card,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: theme.colors.border,
  },
  content: { paddingHorizontal: spacing.lg },
}));
