export {default as hapticEngineModule} from './NativeHapticEngine';
