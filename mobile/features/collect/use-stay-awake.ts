import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

// A browser or a battery saver may refuse, and the counter works all the same.
const ignore = () => undefined;

function stayAwake() {
  const awake = activateKeepAwakeAsync().catch(ignore);
  return () => void awake.then(() => deactivateKeepAwake()).catch(ignore);
}

/** Keeps the display on while this screen is in front. */
export const useStayAwake = () => useFocusEffect(stayAwake);
