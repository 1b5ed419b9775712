import areaList from '../assets/areas.json';
import { Language } from '../services/api';
import type { Coordinates } from '../services/platform/types';

/** A city, or a sub-city of Addis Ababa, with its name in each language. The API stores `en`. */
export type Area = Coordinates & Record<Language, string>;

const areas: Area[] = areaList;

/** About 15 km. Near the equator, degrees of latitude and longitude are almost equally long. */
const MAX_AREA_DISTANCE_DEGREES = 0.135;

const consonantByHomophone: Record<string, string> = {
  ሐ: 'ሀ',
  ኀ: 'ሀ',
  ሠ: 'ሰ',
  ቐ: 'ቀ',
  ዐ: 'አ',
  ፀ: 'ጸ',
};

/** Names a position without geocoding. Returns undefined far from every bundled area. */
export function findNearestArea(position: Coordinates): Area | undefined {
  const getDistance = (area: Area): number =>
    Math.hypot(area.lat - position.lat, area.lng - position.lng);
  const nearest = areas.reduce((best, area) =>
    getDistance(area) < getDistance(best) ? area : best,
  );
  return getDistance(nearest) <= MAX_AREA_DISTANCE_DEGREES ? nearest : undefined;
}

/** Returns the area's name without its sub-city. */
export function getCityName(area: Area, language: Language = 'en'): string {
  return area[language].replace(/^.*[,፣] /, '');
}

/** Returns the area's name without the city that contains it. */
export function getShortName(area: Area, language: Language): string {
  return area[language].replace(/[,፣] .*$/, '');
}

export function isSubCity(area: Area): boolean {
  return getCityName(area) !== area.en;
}

/** Translates an area or city name from the API. An unknown name stays as it is. */
export function translateAreaName(englishName: string, language: Language): string {
  const area = areas.find(entry => [entry.en, getCityName(entry)].includes(englishName));
  if (!area) {
    return englishName;
  }
  return area.en === englishName ? area[language] : getCityName(area, language);
}

/** Ethiopic letters come in rows of eight code points, one row per consonant. */
function getConsonant(letter: string): string {
  const codePoint = letter.charCodeAt(0);
  const consonant = String.fromCharCode(codePoint - (codePoint % 8));
  return consonantByHomophone[consonant] ?? consonant;
}

/** Drops what differs between spellings of one name: case, apostrophes, and Ethiopic vowels and homophones. */
function normalizeName(name: string): string {
  return name.toLowerCase().replace(/['’]/g, '').replace(/[ሀ-ፗ]/g, getConsonant);
}

export function searchAreas(text: string): Area[] {
  const query = normalizeName(text.trim());
  return areas.filter(area =>
    Object.values(Language).some(language => normalizeName(area[language]).includes(query)),
  );
}

/** Returns the first area of the city that has cityName in any language. */
export function findCityArea(cityName: string): Area | undefined {
  const name = cityName.toLowerCase();
  return areas.find(area =>
    Object.values(Language).some(language => getCityName(area, language).toLowerCase() === name),
  );
}
