// AsyncStorage replies in a later task, so the code that awaits it never runs within a tap.
const replyWith = (result) => window.scheduler.postTask(() => result);

export function createBrowserStorage() {
  return {
    getItem: async (key) => replyWith(localStorage.getItem(key)),
    setItem: async (key, value) => replyWith(localStorage.setItem(key, value)),
    removeItem: async (key) => replyWith(localStorage.removeItem(key)),
    getAllKeys: async () => replyWith(Object.keys(localStorage)),
  };
}
