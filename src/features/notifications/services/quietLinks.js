const listeners = new Set();
let holds = [];

function replaceHolds(next) {
  holds = next;
  listeners.forEach((listener) => listener());
}

/** The links of the screens in view. The banner lives outside the navigator and learns them here. */
export const quietLinks = {
  current: () => holds,

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  hold(link) {
    const hold = { link };
    replaceHolds([...holds, hold]);
    return () => replaceHolds(holds.filter((other) => other !== hold));
  },
};
