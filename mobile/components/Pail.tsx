import { Image, View } from 'react-native';
import pail from '@/assets/pail.png';

export function Pail({ size }: { size: number }) {
  return (
    <View className="self-center rounded-full bg-butter" aria-hidden>
      <Image source={pail} style={{ width: size, height: size }} />
    </View>
  );
}
