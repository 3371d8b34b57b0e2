import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { Screens } from '@/constants/screens';

export const useGo = () => useNavigation<StackNavigationProp<Screens>>();
