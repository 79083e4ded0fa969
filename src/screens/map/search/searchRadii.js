export const SEARCH_RADII_METERS = [1000, 5000, 20_000];

// The view of the 1 km radius is the widest that shows bins.
export const MAX_STREET_ZOOM_RADIUS_METERS = 1600;
