import { Fragment } from 'react';
import { Divider, MenuHeading, MenuItem, MenuNote } from '@/components/ui/MenuItem';
import { SAMPLE_SECTIONS } from '@/constants/samples';
import { useRecents, useStores } from '@/hooks/useStores';
import { RecentEntry } from './RecentEntry';
import { SheetScroll } from './SheetScroll';

export function SampleMenu() {
  const { draft, recents, sheets } = useStores();
  const recentTexts = useRecents();

  function choose(text: string) {
    draft.choose(text);
    sheets.close();
  }

  return (
    <SheetScroll>
      <MenuHeading>Recent</MenuHeading>
      {recentTexts.length === 0 && <MenuNote>Texts that you type are kept here.</MenuNote>}
      {recentTexts.map(({ text }) => (
        <RecentEntry
          key={text}
          text={text}
          onChoose={() => {
            choose(text);
            recents.add(text);
          }}
          onDelete={() => recents.remove(text)}
        />
      ))}
      {SAMPLE_SECTIONS.map(({ title, entries }) => (
        <Fragment key={title}>
          <Divider spaced />
          <MenuHeading>{title}</MenuHeading>
          {entries.map(({ label, text }) => (
            <MenuItem
              key={label}
              testID="sample-entry"
              label={text}
              detail={label}
              onPress={() => choose(text)}
            />
          ))}
        </Fragment>
      ))}
    </SheetScroll>
  );
}
