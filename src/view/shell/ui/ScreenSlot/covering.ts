import type { NativeStackNavigationOptions } from 'expo-router';
import type { ViewStyle } from 'react-native';

export interface Covering {
  page: NativeStackNavigationOptions;
  form: NativeStackNavigationOptions;
  coveredStyle?: ViewStyle;
}

export const covering: Covering = { page: {}, form: { presentation: 'fullScreenModal' } };
