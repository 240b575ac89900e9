/** Opens the app with these values stored, and waits until the catalog has nothing left to do. */
export async function openApp(page, { stars = [], columns = [], ...settings } = {}) {
  const stored = {
    settings,
    columns: { columns },
    favorites: { favorites: stars.map((postScriptName) => ({ postScriptName })) },
  };
  await page.addInitScript((values) => {
    for (const [name, value] of Object.entries(values)) {
      localStorage[`sidebearing.${name}.v1`] ??= JSON.stringify(value);
    }
  }, stored);
  await page.goto('/');
  await catalogSettled(page);
}

export async function catalogSettled(page) {
  await page.getByTestId('column-0').waitFor();
  await page.getByTestId(/^(scan|kinds)-indicator$/).waitFor({ state: 'detached' });
}

/** Preview stays in the page beneath other screens, so this finds only what can be seen. */
export const shown = (scope, testId) => scope.getByTestId(testId).filter({ visible: true });

export const rowOf = (scope, postScriptName) => scope.getByTestId(`row-${postScriptName}`);
export const sampleOf = (scope, postScriptName) => rowOf(scope, postScriptName).getByTestId('font-sample');

/** Leaving the field ends the debounce. */
export async function setText(page, text) {
  await shown(page, 'sample-input').fill(text);
  await shown(page, 'sample-input').blur();
}

export const countOn = async (scope, tab) =>
  Number(/\d+/.exec(await scope.getByTestId(`tab-${tab}`).innerText()));

/** The PostScript names of the rows in view, from the top. */
export const rowsInView = (scope) =>
  scope.getByRole('list', { name: 'Fonts' }).evaluate((list) => {
    const view = list.getBoundingClientRect();
    return [...list.querySelectorAll('[role=listitem]')]
      .map((row) => ({ name: row.dataset.testid.replace('row-', ''), box: row.getBoundingClientRect() }))
      .filter(({ box }) => box.bottom > view.top + 1 && box.top < view.bottom)
      .sort((a, b) => a.box.top - b.box.top)
      .map(({ name }) => name);
  });

export const longPress = (locator) => locator.click({ delay: 900 });

export async function chooseAction(page, postScriptName, action) {
  await sampleOf(page, postScriptName).click({ button: 'right' });
  await page.getByTestId(`action-${action}`).click();
}

/** Asks the browser which fonts drew the text of an element. */
export async function fontsThatDrew(page, selector) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('DOM.enable');
  await devTools.send('CSS.enable');
  const { root } = await devTools.send('DOM.getDocument');
  const { nodeId } = await devTools.send('DOM.querySelector', { nodeId: root.nodeId, selector });
  const { fonts } = await devTools.send('CSS.getPlatformFontsForNode', { nodeId });
  await devTools.detach();
  return fonts;
}

export const sampleSelector = (postScriptName) =>
  `[data-testid="row-${postScriptName}"] [data-testid=font-sample]`;
