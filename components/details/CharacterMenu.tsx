import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { MenuItem } from '@/components/ui/MenuItem';
import { useStores } from '@/hooks/useStores';
import { useToastedAction } from '@/hooks/useToastedAction';

export function CharacterMenu({ character }: { character: string }) {
  const { draft, sheets, toasts } = useStores();
  const { copyString } = useToastedAction();

  function addToSample() {
    sheets.close();
    // First, so that the notice of a full sample takes its place.
    toasts.show(`Added “${character}” to the sample`);
    draft.choose(draft.getState().text + character);
  }

  return (
    <>
      <MenuItem
        icon={Copy}
        label="Copy character"
        testID="character-copy"
        onPress={() => copyString(character)}
      />
      <MenuItem icon={Plus} label="Add to sample" testID="character-add" onPress={addToSample} />
    </>
  );
}
