import { listLocalFonts } from '@/modules/font-catalog/src/browser/localFonts';

/** True in a browser that has already granted access. */
export const canListFonts = () =>
  listLocalFonts().then(
    () => true,
    () => false,
  );
