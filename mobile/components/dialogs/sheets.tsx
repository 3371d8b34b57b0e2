import { createContext, use, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProvided } from '@/store/hooks';
import { RoundButton } from '../buttons/RoundButton';
import { Text } from '../Text';
import { Themed } from '../theme';

/** Shows a bottom sheet. Resolves with what it is closed with, or undefined when it is dismissed. */
type OpenSheet = <Answer = void>(
  title: string,
  draw: (close: (answer?: Answer) => void) => ReactNode,
) => Promise<Answer | undefined>;

const SheetContext = createContext<OpenSheet | null>(null);
export const useSheet = () => useProvided(SheetContext);

const CoveredContext = createContext(false);
/** Whether a sheet or the lock is in front of the screens. */
export const useIsCovered = () => use(CoveredContext);

interface Sheet {
  title: string;
  content: ReactNode;
  dismiss: () => void;
}

/** iOS is still removing a modal that reports itself hidden, and drops a picker or share sheet opened then. */
const IOS_DISMISSAL_MS = 100;

function onceRemoved(next: () => void) {
  if (Platform.OS === 'ios') setTimeout(next, IOS_DISMISSAL_MS);
  else next();
}

/** One modal serves every sheet, because iOS cannot present one while another is leaving. */
export function SheetHost({ isHidden, children }: { isHidden: boolean; children: ReactNode }) {
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const afterLeaving = useRef<() => void>(undefined);
  const { width, height } = useWindowDimensions();

  const [open] = useState(
    (): OpenSheet => (title, draw) =>
      new Promise((resolve) => {
        const close: Parameters<typeof draw>[0] = (answer) => {
          afterLeaving.current ??= () => onceRemoved(() => resolve(answer));
          setIsOpen(false);
        };
        Keyboard.dismiss();
        setSheet({ title, content: draw(close), dismiss: () => close() });
        setIsOpen(true);
      }),
  );

  function finishLeaving() {
    setSheet(null);
    afterLeaving.current?.();
    afterLeaving.current = undefined;
  }

  return (
    <SheetContext value={open}>
      <CoveredContext value={sheet !== null || isHidden}>{children}</CoveredContext>
      {sheet && !isHidden && (
        <Modal
          isVisible={isOpen}
          aria-label={sheet.title}
          onBackdropPress={sheet.dismiss}
          onBackButtonPress={sheet.dismiss}
          onModalHide={finishLeaving}
          animationInTiming={160}
          animationOutTiming={120}
          backdropTransitionOutTiming={1}
          backdropOpacity={0.5}
          deviceWidth={width}
          deviceHeight={height * 2}
          statusBarTranslucent
          style={{ margin: 0 }}
        >
          <SheetFrame {...sheet} />
        </Modal>
      )}
    </SheetContext>
  );
}

function SheetFrame({ title, content, dismiss }: Sheet) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 24 }}
    >
      <Themed className="w-full max-w-xl shrink self-center">
        <View className="shrink rounded-t-3xl bg-surface" style={{ paddingBottom: bottom }}>
          <View className="flex-row items-center gap-2 py-2 pl-4 pr-3">
            <Text role="heading" size="title" bold className="flex-1">
              {title}
            </Text>
            <RoundButton icon="close" label={t('common.close')} onPress={dismiss} />
          </View>
          {content}
        </View>
      </Themed>
    </KeyboardAvoidingView>
  );
}
