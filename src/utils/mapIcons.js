export const BIN_ICONS = {bin: 'trash-can-outline', collectionPoint: 'recycle'};

export const INCIDENT_ICONS = {
  bulky: 'sofa',
  dangerous: 'alert',
  toxic: 'skull-crossbones',
};
