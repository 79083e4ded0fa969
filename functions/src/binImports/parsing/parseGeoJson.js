import {createRefusal} from '../../core/refusal.js';
import {checkTableSize, cleanCell} from './table.js';

function parseFeatures(text) {
  let document;
  try {
    document = JSON.parse(text);
  } catch (error) {
    throw createRefusal(
      'import-geojson-invalid',
      `Invalid JSON: ${error.message}`,
    );
  }
  const features = document.geometry ? [document] : document.features;
  if (!Array.isArray(features)) {
    throw createRefusal(
      'import-geojson-invalid',
      'Expected a FeatureCollection or a Feature',
    );
  }
  return features;
}

/** Returns WKT, which a CSV column can hold too. Only a single point keeps its coordinates. */
function formatGeometry(geometry) {
  if (typeof geometry?.type !== 'string') {
    return '';
  }
  const type = geometry.type.toUpperCase();
  const points =
    type === 'MULTIPOINT' ? geometry.coordinates : [geometry.coordinates];
  const isSinglePoint =
    type.endsWith('POINT') && points?.length === 1 && Array.isArray(points[0]);
  return isSinglePoint
    ? `POINT (${points[0].map(formatValue).join(' ')})`
    : `${type} (…)`;
}

function formatValue(value) {
  if (value === null || value === undefined) {
    return '';
  }
  const items = typeof value === 'object' ? Object.values(value) : [value];
  return cleanCell(items.filter(item => typeof item !== 'object').join(', '));
}

export function parseGeoJson(text) {
  const features = parseFeatures(text);
  const listProperties = feature => Object.entries(feature?.properties ?? {});
  const propertyNames = [...new Map(features.flatMap(listProperties)).keys()];
  checkTableSize({
    rowCount: features.length,
    columnCount: propertyNames.length + 1,
  });

  return {
    columnNames: [...propertyNames.map(cleanCell), 'geometry'],
    rows: features.map((feature, index) => {
      const properties = new Map(listProperties(feature));
      return {
        rowNumber: index + 1,
        cells: [
          ...propertyNames.map(name => formatValue(properties.get(name))),
          formatGeometry(feature?.geometry),
        ],
      };
    }),
  };
}
