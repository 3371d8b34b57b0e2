import Toast from 'react-native-toast-message';

/** A short message that takes nothing away from the user. Tapping it runs the action. */
export function toast(text: string, tone: 'good' | 'bad' = 'good', action?: () => unknown): void {
  Toast.show({
    type: tone,
    text1: text,
    props: { action },
    visibilityTime: tone === 'bad' ? 8000 : 2500,
  });
}
