import {fireEvent, screen} from '@testing-library/react-native';

export function createMapEvent({lat, lon}) {
  return {nativeEvent: {coordinate: {latitude: lat, longitude: lon}}};
}

export async function pressMap(position) {
  fireEvent.press(await screen.findByTestId('map'), createMapEvent(position));
}

export async function panMap(region) {
  const map = await screen.findByTestId('map');
  fireEvent(map, 'regionChangeComplete', region);
}

export function dragMarker(marker, position) {
  fireEvent(marker, 'dragEnd', createMapEvent(position));
}
