import { useEffect, useState } from 'react';
import type { AxisValues, Face } from '@/modules/font-catalog/types';
import { useStores } from './useStores';

/** The font at these axis values. The last face stays until the next is ready, so a drag never flickers. */
export function useVariedFace(postScriptName: string, values: AxisValues | null): Face | null {
  const { platform, toasts } = useStores();
  const [shown, setShown] = useState<{ face: Face | null; values: AxisValues | null }>({
    face: null,
    values: null,
  });
  const [requested, setRequested] = useState(values);
  // One request at a time: a drag gives values faster than a platform gives faces.
  if (requested === shown.values && requested !== values) setRequested(values);

  useEffect(() => {
    if (!requested) return;
    platform.loadFace(postScriptName, requested).then(
      (face) => setShown({ face, values: requested }),
      () => {
        setShown({ face: null, values: requested });
        toasts.show("Couldn't draw the font at these values");
      },
    );
  }, [platform, toasts, postScriptName, requested]);

  return shown.face;
}
