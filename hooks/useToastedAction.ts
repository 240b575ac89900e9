import { copyPlainText } from '@/context/clipboard/plainText';
import { useStores } from './useStores';

const COPY_FAILED = "Couldn't copy";

/** Actions that close the menu they were chosen from, and end in a toast whatever happens. */
export function useToastedAction() {
  const { toasts, sheets } = useStores();

  function perform(action: () => Promise<string>, failure = COPY_FAILED) {
    sheets.close();
    return action().then(toasts.show, () => toasts.show(failure));
  }

  const copyString = (text: string) =>
    perform(async () => ((await copyPlainText(text)) ? `Copied “${text}”` : COPY_FAILED));

  return { perform, copyString };
}
