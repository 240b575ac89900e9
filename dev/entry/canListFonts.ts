import { findNativeModule } from '@/modules/font-catalog/src/native/nativeModule';

/** True in a development build, and false in Expo Go. */
export const canListFonts = async () => findNativeModule() !== null;
