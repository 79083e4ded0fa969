// Words of a column name by role, in the app's languages, as normalizeText returns them.
const WORDS_BY_ROLE = {
  lat: 'lat latitude latitud latitudine breite breitengrad y northing hochwert العرض 纬度',
  lon: 'lon lng long longitude longitud longitudine lange langengrad x easting rechtswert الطول 经度',
  position:
    'geometry geom geo wkt point position coordinates coordonnees coordenadas koordinaten coordinate gps الاحداثيات 坐标',
  category:
    'category categories categorie categoria kategorie fraktion الفية 类别',
  note: [
    'name nom nombre nome bezeichnung الاسم 名称',
    'address adresse direccion indirizzo endereco morada location standort العنوان 地址',
    'note notes nota description capacity capacite capacidad kapazitat capacita capacidade ملاحظات 备注',
  ].join(' '),
};

/** Removes letter case and diacritics, for comparing names and values. */
export function normalizeText(text) {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

export function splitWords(text) {
  return normalizeText(text).match(/\p{L}+/gu) ?? [];
}

export function hasRole(columnName, role) {
  const roleWords = WORDS_BY_ROLE[role].split(' ');
  return splitWords(columnName).some(word => roleWords.includes(word));
}

/** Tells whether a column that holds both coordinates is named like "lon, lat". */
export function isNamedLonFirst(columnName) {
  const axisWord = splitWords(columnName).find(
    word => hasRole(word, 'lat') || hasRole(word, 'lon'),
  );
  return axisWord !== undefined && hasRole(axisWord, 'lon');
}
