import { AppState, Platform } from 'react-native';
import { now, timeZone } from '../clock';
import { createExpoScheduler } from './expoScheduler';

export const scheduler = createExpoScheduler({
  os: Platform.OS === 'ios' ? 'ios' : 'android',
  now,
  timeZone,
  isInForeground: () => AppState.currentState === 'active',
});
