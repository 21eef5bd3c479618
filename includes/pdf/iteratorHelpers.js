// core-js cannot provide these: with Metro's inline requires, its replacement
// of Function.prototype.toString calls itself until the stack overflows.
// Eager evaluation suffices, because PDF.js applies them only to finite iterators.
const ITERATOR_HELPERS = {
  filter(predicate) {
    return Array.from(this).filter(predicate).values();
  },
  find(predicate) {
    return Array.from(this).find(predicate);
  },
  some(predicate) {
    return Array.from(this).some(predicate);
  },
  toArray() {
    return Array.from(this);
  },
};

/** Defines the global `Iterator` with the helpers that PDF.js uses, unless the engine has it. */
export function installIteratorHelpers() {
  if (globalThis.Iterator) {
    return;
  }
  function Iterator() {}
  // The prototype that all built-in iterators inherit from.
  Iterator.prototype = Object.getPrototypeOf(
    Object.getPrototypeOf([].values()),
  );
  for (const [name, value] of Object.entries(ITERATOR_HELPERS)) {
    Object.defineProperty(Iterator.prototype, name, {
      value,
      configurable: true,
      writable: true,
    });
  }
  globalThis.Iterator = Iterator;
}
