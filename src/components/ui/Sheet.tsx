import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '../../contexts/OverlayContext';
import { themedStyles } from '../../contexts/ThemeContext';
import { useBackPress } from '../../hooks/useBackPress';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { radius, size, space } from '../../styles/tokens';
import IconButton from './IconButton';
import { columnStyle } from './Screen';
import Stack from './Stack';
import Text from './Text';

interface SheetProps {
  title: string;
  /** Holds typed text, so closing asks first. */
  dirty?: boolean;
  /** The sheet has slid away and can be unmounted. */
  onClosed(): void;
  children(close: () => void): ReactNode;
}

const SLIDE_MS = 220;

const Handle = () => <View style={useStyles().handle} />;

/** A bottom sheet, which opens when it is mounted. */
const Sheet = ({ title, dirty = false, onClosed, children }: SheetProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const sheet = useRef<BottomSheet>(null);
  const [room, setRoom] = useState<number>();
  const timing = useBottomSheetTimingConfigs({ duration: SLIDE_MS });
  const [leaving, setLeaving] = useState(false);
  const fade = {
    opacity: room && !leaving ? 1 : 0,
    transitionProperty: 'opacity',
    transitionDuration: SLIDE_MS,
  } as const;

  const close = () => {
    Keyboard.dismiss();
    sheet.current?.forceClose();
  };
  const askToClose = async () => {
    if (!dirty || (await confirmDiscard())) close();
  };
  useBackPress(askToClose);

  return (
    <Overlay>
      <Animated.View
        style={[styles.scrim, fade]}
        onLayout={(event) => setRoom(event.nativeEvent.layout.height)}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={askToClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onAnimate={(_, to) => setLeaving(to < 0)}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        animationConfigs={timing}
        maxDynamicContentSize={room && room - insets.top - size.header}
        // The app's root already shrinks to the room above the keyboard.
        android_keyboardInputMode="adjustResize"
        enablePanDownToClose={!dirty}
        enableContentPanningGesture={!dirty}
        handleComponent={Handle}
        backgroundComponent={null}
        style={styles.sheet}
        onClose={onClosed}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Stack
            role="dialog"
            aria-label={title}
            gap="lg"
            style={[columnStyle, { paddingTop: 0, paddingBottom: insets.bottom + space.lg }]}
          >
            <Stack row style={styles.top}>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                color="secondary"
                label={t('common.close')}
                onPress={askToClose}
              />
            </Stack>
            {children(close)}
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
};

const useStyles = themedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 42,
    height: 4,
    marginTop: space.sm,
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  top: { marginRight: -space.md, marginBottom: -space.sm },
  title: { flex: 1 },
}));

export default Sheet;
