export async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}
