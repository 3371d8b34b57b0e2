import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Device } from '../device';

const LOGO_SIDE = 320;

async function pickLogo(): Promise<string | null> {
  const [picture] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!picture) return null;
  const size = picture.width >= picture.height ? { width: LOGO_SIDE } : { height: LOGO_SIDE };
  const resized = await ImageManipulator.manipulate(picture.uri).resize(size).renderAsync();
  const { base64 } = await resized.saveAsync({ format: SaveFormat.PNG, base64: true });
  return `data:image/png;base64,${base64}`;
}

/** What Expo does alike on a phone and in a browser. */
export const sharedParts = {
  preferences: AsyncStorage,
  now: () => Date.now(),
  newId: randomUUID,
  sha256: (text: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  pickLogo,
} satisfies Partial<Device>;
