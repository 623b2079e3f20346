import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { confirmDiscard } from '../ConfirmDialog/requestConfirmation';
import { useIsTopmostOverlay } from '../Overlay/overlayStore';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { useAndroidBack } from '../hooks/useAndroidBack';

export const SHEET_ANIMATION = { duration: 200 };

export interface SheetProps extends SheetContentProps {
  isOpen: boolean;
  /** Asks before the user dismisses the sheet. */
  isDirty?: boolean;
}

export function SheetPanel({ isOpen, isDirty = false, onClose, ...content }: SheetProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const isTopmost = useIsTopmostOverlay(isOpen);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  useAndroidBack(isTopmost, requestClose);

  useEffect(() => {
    if (isOpen) return;
    Keyboard.dismiss();
    sheetRef.current?.forceClose();
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isTopmost}
      accessibilityViewIsModal={isTopmost}
      className="absolute inset-0 overflow-hidden"
      style={{ pointerEvents: isOpen ? 'auto' : 'none' }}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={requestClose}
        className="absolute inset-0"
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top}
        animationConfigs={SHEET_ANIMATION}
        enablePanDownToClose={!isDirty}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        onClose={() => isOpen && onClose()}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        backdropComponent={SheetBackdrop}>
        <BottomSheetView>
          <SheetContent {...content} onClose={requestClose} />
        </BottomSheetView>
      </BottomSheet>
    </View>
  );
}
