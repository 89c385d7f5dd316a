/** A page cannot detect a screen reader, so `localStorage.screenReader = 'on'` declares one. */
export function createBrowserScreenReader() {
  return {
    subscribe(listener) {
      listener(localStorage.getItem('screenReader') === 'on');
      return () => {};
    },
    announce(text) {
      const entry = document.createElement('p');
      entry.textContent = text;
      document.getElementById('announcements').append(entry);
    },
    focus: (element) => element.focus(),
  };
}
