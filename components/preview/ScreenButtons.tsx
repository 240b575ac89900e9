import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers-2';
import Settings from 'lucide-react-native/icons/settings';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { layout } from '@/components/ui/layout';
import { useStars } from '@/hooks/useStars';
import { useFavorites } from '@/hooks/useStores';

export function ScreenButtons() {
  const { undo } = useStars();
  const canUndo = useFavorites(({ undoStack }) => undoStack.length > 0);
  return (
    <View style={layout.row}>
      <IconButton icon={Undo} label="Undo star change" testID="undo" disabled={!canUndo} onPress={undo} />
      <IconButton
        icon={Layers}
        label="Compare starred fonts"
        testID="open-compare"
        onPress={() => router.navigate('/compare')}
      />
      <IconButton
        icon={Settings}
        label="Settings"
        testID="open-settings"
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}
