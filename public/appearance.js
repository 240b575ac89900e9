// Runs before the first paint, so that someone who chose Dark on a light system sees no bright page.
try {
  const { appearance } = JSON.parse(localStorage.getItem('sidebearing.settings.v1'));
  if (['light', 'dark'].includes(appearance)) document.documentElement.style.colorScheme = appearance;
} catch {
  // With no readable settings, the page follows the system.
}
