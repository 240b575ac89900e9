import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '@/components/ui/IconButton';
import { Label } from '@/components/ui/Label';
import { layout } from '@/components/ui/layout';
import { MenuItem } from '@/components/ui/MenuItem';
import { space } from '@/constants/theme';
import { swallowEndingClick } from '@/hooks/swallowEndingClick';
import { useTheme } from '@/hooks/useTheme';

interface Props {
  text: string;
  onChoose: () => void;
  onDelete: () => void;
}

const DELETING_SWIPE = 72;

export function RecentEntry({ text, onChoose, onDelete }: Props) {
  const { surface, missingTint } = useTheme();
  const oneLine = text.trim().replace(/\s+/g, ' ');

  return (
    <Swipeable
      rightThreshold={DELETING_SWIPE}
      onSwipeableOpenStartDrag={swallowEndingClick}
      onSwipeableWillOpen={onDelete}
      renderRightActions={() => (
        <View aria-hidden style={[styles.underlay, { backgroundColor: missingTint }]}>
          <Label variant="label" tone="missing">
            Delete
          </Label>
        </View>
      )}
    >
      <View style={[layout.row, styles.entry, { backgroundColor: surface }]}>
        <MenuItem testID="recent-entry" label={oneLine} onPress={onChoose} style={layout.fill} />
        <IconButton icon={X} label={`Delete ${oneLine}`} testID="recent-delete" onPress={onDelete} />
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  entry: { paddingRight: space.xs },
  underlay: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingHorizontal: space.lg },
});
