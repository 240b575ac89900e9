import { router } from 'expo-router';
import Code from 'lucide-react-native/icons/code';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import Info from 'lucide-react-native/icons/info';
import Shapes from 'lucide-react-native/icons/shapes';
import Star from 'lucide-react-native/icons/star';
import Type from 'lucide-react-native/icons/type';
import { useEffect } from 'react';
import { Divider, MenuItem } from '@/components/ui/MenuItem';
import type { Font } from '@/context/catalog/font';
import { useFontActions, type RowPlace } from '@/hooks/useFontActions';
import { useIsStarred } from '@/hooks/useStars';
import { useStores } from '@/hooks/useStores';
import { FileSheet } from './FileSheet';
import { SheetScroll } from './SheetScroll';

export function FontActions({ font, place }: { font: Font; place: RowPlace }) {
  const { sheets, details, languages } = useStores();
  const actions = useFontActions(font, place);
  const isStarred = useIsStarred(font.postScriptName);

  // Fetched while the user chooses, so that the details open at once. Their screen reports a failure.
  useEffect(() => {
    Promise.allSettled([import('@/components/details/DetailsScreen'), details.load(font), languages.load()]);
  }, [details, font, languages]);

  const showFile = () =>
    sheets.replace({ title: font.displayName, content: <FileSheet path={font.filePath} /> });

  function showDetails() {
    sheets.close();
    router.push({ pathname: '/font', params: { name: font.postScriptName } });
  }

  return (
    <SheetScroll>
      <MenuItem
        icon={Type}
        label="Copy as styled text"
        testID="action-copy-styled"
        onPress={actions.copyStyledText}
      />
      <MenuItem
        icon={ImageIcon}
        label="Copy as image"
        testID="action-copy-image"
        onPress={actions.copyImage}
      />
      <MenuItem icon={Copy} label="Copy name" testID="action-copy-name" onPress={actions.copyName} />
      <MenuItem
        icon={Code}
        label="Copy PostScript name"
        testID="action-copy-postscript"
        onPress={actions.copyPostScriptName}
      />
      <Divider spaced />
      <MenuItem icon={Info} label="Font details" testID="action-details" onPress={showDetails} />
      <MenuItem icon={Shapes} label="Similar fonts" testID="action-similar" {...actions.showSimilar} />
      <MenuItem icon={FolderOpen} label="Show file" testID="action-show-file" onPress={showFile} />
      <MenuItem
        icon={ExternalLink}
        label="Open in system font settings"
        testID="action-font-settings"
        onPress={actions.openFontSettings}
      />
      <Divider spaced />
      <MenuItem
        icon={Star}
        label={isStarred ? 'Unstar' : 'Star'}
        testID="action-star"
        onPress={actions.toggleStar}
      />
    </SheetScroll>
  );
}
