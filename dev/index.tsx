import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DevRoot } from './entry/DevRoot';

registerRootComponent(DevRoot);
