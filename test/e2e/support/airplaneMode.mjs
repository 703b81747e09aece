// Playwright's own offline mode would also keep the app's files from loading at a restart.
const KEY = 'lapel-airplane-mode';

export function installAirplaneMode(context) {
  return context.addInitScript((key) => {
    Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage[key] !== 'true' });
  }, KEY);
}

/** Tells the page what the system would. The setting lasts through a restart. */
export function announceAirplaneMode(page, isOn) {
  return page.evaluate(
    ([key, on]) => {
      sessionStorage[key] = on;
      window.dispatchEvent(new Event(on ? 'offline' : 'online'));
      navigator.connection.dispatchEvent(new Event('change'));
    },
    [KEY, isOn],
  );
}
