import {createContext} from 'react';

/** Holds the Leaflet map. */
export const MapContext = createContext(null);
