import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { startUp } from '@/features/startup/startUp';

startUp();
registerRootComponent(App);
