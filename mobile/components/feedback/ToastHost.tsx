import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { Action } from '../buttons/use-action';
import { Notice } from './Notice';

const drawToast = ({
  type,
  text1 = '',
  isVisible,
  props,
}: ToastConfigParams<{ action?: Action }>) => (
  <View className="w-full max-w-xl px-3">
    {isVisible && (
      <Notice tone={type === 'bad' ? 'bad' : 'good'} text={text1} onPress={props.action} />
    )}
  </View>
);

/** Toasts sit under the header, so that they cover neither Back nor a main button. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast type="good" config={{ good: drawToast, bad: drawToast }} topOffset={top + 56} />;
}
