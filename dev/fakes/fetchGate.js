// Firebase Auth's Node build captures fetch when it loads, so this module must load before it.
export const platformFetch = global.fetch;
const gates = new Set();

export function waitForGates(url) {
  return Promise.all([...gates].map(gate => gate(url)));
}

global.fetch = async (resource, options) => {
  await waitForGates(resource.url ?? String(resource));
  return platformFetch(resource, options);
};

/** Every fetch first awaits gate(url), and fails if that rejects. Returns the remove function. */
export function addFetchGate(gate) {
  gates.add(gate);
  return () => gates.delete(gate);
}
