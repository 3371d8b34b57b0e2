import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProvided } from '@/store/hooks';
import { RoundButton } from '../buttons/RoundButton';
import { Text } from '../Text';
import { Themed } from '../theme';
import { sheetStack, type OpenSheet, type Sheet, type ShownSheets } from './sheet-stack';

const SheetContext = createContext<{ open: OpenSheet; dismissAll: () => void } | null>(null);
export const useSheet = () => useProvided(SheetContext).open;
export const useDismissSheets = () => useProvided(SheetContext).dismissAll;

const CoveredContext = createContext(false);
/** Whether a sheet or the lock is in front of the screens. */
export const useIsCovered = () => use(CoveredContext);

/** One modal serves every sheet, because iOS cannot present one while another is leaving. */
export function SheetHost({ isHidden, children }: { isHidden: boolean; children: ReactNode }) {
  const [{ sheets, isLeaving }, show] = useState<ShownSheets>({ sheets: [], isLeaving: false });
  const [stack] = useState(() => sheetStack(show));
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const front = sheets.at(-1);

  return (
    <SheetContext value={stack}>
      <CoveredContext value={front !== undefined || isHidden}>{children}</CoveredContext>
      {front && !isHidden && (
        <Modal
          isVisible={!isLeaving}
          aria-label={front.title}
          onBackdropPress={front.dismiss}
          onBackButtonPress={front.dismiss}
          onModalHide={stack.finishLeaving}
          animationInTiming={160}
          animationOutTiming={120}
          backdropTransitionOutTiming={1}
          backdropOpacity={0.5}
          deviceWidth={width}
          deviceHeight={height * 2}
          statusBarTranslucent
          style={{ margin: 0 }}
        >
          <KeyboardAvoidingView
            behavior="padding"
            pointerEvents="box-none"
            style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 24 }}
          >
            <Themed className="w-full max-w-xl shrink self-center">
              {sheets.map((sheet, depth) => (
                <SheetFrame
                  key={`${depth} ${sheet.title}`}
                  {...sheet}
                  isInFront={sheet === front}
                />
              ))}
            </Themed>
          </KeyboardAvoidingView>
        </Modal>
      )}
    </SheetContext>
  );
}

function SheetFrame({ title, content, dismiss, isInFront }: Sheet & { isInFront: boolean }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="shrink rounded-t-3xl bg-surface"
      style={{ paddingBottom: bottom, display: isInFront ? 'flex' : 'none' }}
    >
      <View className="flex-row items-center gap-2 py-2 pl-4 pr-3">
        <Text role="heading" size="title" bold numberOfLines={2} className="flex-1">
          {title}
        </Text>
        <RoundButton icon="close" label={t('common.close')} onPress={dismiss} />
      </View>
      {content}
    </View>
  );
}
