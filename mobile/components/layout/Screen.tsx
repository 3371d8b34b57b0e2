import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOffline } from '@/store/hooks';
import { RoundButton } from '../buttons/RoundButton';
import { Loaded, type Query } from '../feedback/Loaded';
import { Notice } from '../feedback/Notice';
import { useGo } from '../navigation/use-go';
import { Text } from '../Text';

interface FrameProps {
  /** A tab has no Back, and its tab bar keeps it clear of the home bar. */
  isTab?: boolean;
  isWide?: boolean;
  children: ReactNode;
}

/** A centred column inside the safe area, which shrinks to stay above the keyboard. */
export function Frame({ isTab, isWide, children }: FrameProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        className={`w-full flex-1 self-center ${isWide ? 'max-w-4xl' : 'max-w-xl'}`}
        style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends FrameProps {
  title: string;
  /** A round button for the header's right. */
  action?: ReactNode;
  /** Buttons that stay at the bottom. */
  footer?: ReactNode;
}

export function Screen({ title, action, footer, children, ...frame }: ScreenProps) {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Frame {...frame}>
      <View className="h-14 flex-row items-center gap-2 px-3">
        <View className="w-12">
          {!frame.isTab && (
            <RoundButton icon="chevron-back" label={t('common.back')} onPress={() => go.goBack()} />
          )}
        </View>
        <Text role="heading" size="title" bold numberOfLines={1} className="flex-1 text-center">
          {title}
        </Text>
        <View className="min-w-12">{action}</View>
      </View>
      {useIsOffline() && (
        <View className="px-3 pb-2">
          <Notice
            icon="cloud-offline-outline"
            text={t('common.offline')}
            aside={t('common.mayBeOld')}
          />
        </View>
      )}
      <View className="flex-1">{children}</View>
      {footer ? <View className="gap-2 p-3">{footer}</View> : null}
    </Frame>
  );
}

interface LoadedScreenProps<Data> {
  /** Shown until the data is there. */
  title: string;
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}

/** For a screen that is about one record, and cannot be drawn without it. */
export function LoadedScreen<Data>({ title, query, children }: LoadedScreenProps<Data>) {
  if (query.currentData) return children(query.currentData);
  return (
    <Screen title={title}>
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}
