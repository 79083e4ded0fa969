export const EDINBURGH_BBOX = [-3.45, 55.8, -3.05, 56.01];

/** Returns a CSV file of rowCount distinct glass bins inside EDINBURGH_BBOX. */
export function generateBinCsv(rowCount) {
  const lines = Array.from({length: rowCount}, (_, index) => {
    const lat = 55.9005 + Math.floor(index / 200) * 0.0005;
    const lon = -3.3005 + (index % 200) * 0.001;
    return `"Street ${index}, by the bus stop",Glass,${lat.toFixed(6)},${lon.toFixed(6)}`;
  });
  return ['name,type,latitude,longitude', ...lines].join('\n');
}

export function encodeBase64(text) {
  return Buffer.from(text).toString('base64');
}
