export function createFakeStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },

    getEntries: () => Object.fromEntries(values),
  };
}
