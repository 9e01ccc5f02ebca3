export const OPEN_METEO_URL = 'https://open-meteo.com/';
export const CAMS_URL = 'https://atmosphere.copernicus.eu/';
export const GEONAMES_URL = 'https://www.geonames.org/';
export const DATA_LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';
