import * as Haptics from 'expo-haptics';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useCatalog, useFavorites, useStores } from './useStores';

function tick() {
  // Android's own feedback needs no permission, unlike its vibrator.
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Context_Click)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
  feedback.catch(() => {});
}

export function useStars() {
  const { favorites, toasts, catalog } = useStores();

  return useMemo(() => {
    const nameOf = (postScriptName: string) =>
      catalog.getState().library.fontByName.get(postScriptName)?.displayName ?? postScriptName;

    function undo() {
      const entry = favorites.undo();
      if (!entry) return;
      tick();
      const name = nameOf(entry.postScriptName);
      toasts.show(entry.op === 'star' ? `${name} is no longer starred` : `${name} is starred again`);
    }

    function toggleStar(postScriptName: string) {
      const { op } = favorites.toggle(postScriptName);
      tick();
      toasts.show(`${op === 'star' ? 'Starred' : 'Unstarred'} ${nameOf(postScriptName)}`, undo);
    }

    return { toggleStar, undo };
  }, [favorites, toasts, catalog]);
}

export const useIsStarred = (postScriptName: string) =>
  useFavorites(({ starred }) => starred.has(postScriptName));

/** Oldest star first. A star whose font is not installed just now waits unseen. */
export function useStarredFonts() {
  const starred = useFavorites((favorites) => favorites.starred);
  const fontByName = useCatalog(({ library }) => library.fontByName);
  return useMemo(
    () => [...starred.keys()].flatMap((name) => fontByName.get(name) ?? []),
    [starred, fontByName],
  );
}
