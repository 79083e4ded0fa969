// Firebase Auth's Node build captures fetch when it loads, so this module must load before it.
const platformFetch = global.fetch;
const gates = new Set();

global.fetch = async (resource, options) => {
  const url = resource.url ?? String(resource);
  await Promise.all([...gates].map(gate => gate(url)));
  return platformFetch(resource, options);
};

/** Every fetch first awaits gate(url), and fails if that rejects. Returns the remove function. */
export function addFetchGate(gate) {
  gates.add(gate);
  return () => gates.delete(gate);
}
