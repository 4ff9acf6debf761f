import {rawTimeZones} from '@vvo/tzdb';
import memoize from 'lodash/memoize';

const findZoneEntry = (timeZone: string) =>
  rawTimeZones.find(entry => entry.group.includes(timeZone));

const isAcceptedByDevice = (timeZone: string): boolean => {
  try {
    Intl.DateTimeFormat('en-US', {timeZone});
    return true;
  } catch {
    return false;
  }
};

/** The accepted names vary by operating system: one knows Europe/Kyiv, another only Europe/Kiev. */
export const getDeviceZoneName = memoize((timeZone: string): string => {
  const aliases = findZoneEntry(timeZone)?.group ?? [];
  return [timeZone, ...aliases].find(isAcceptedByDevice) ?? timeZone;
});

/** Maps an alias to the name that `listTimeZones` uses, and an unknown name to UTC. */
export const getListedZoneName = (timeZone: string): string =>
  findZoneEntry(timeZone)?.name ?? 'UTC';

export const getZoneCity = (timeZone: string): string =>
  timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');

type TimeZoneEntry = {
  name: string;
  description: string;
  cities: string[];
};

export const listTimeZones = (): TimeZoneEntry[] => [
  ...rawTimeZones.map(entry => ({
    name: entry.name,
    description: `${entry.countryName} · ${entry.alternativeName}`,
    cities: [...entry.mainCities, ...entry.group.map(getZoneCity)],
  })),
  {name: 'UTC', description: 'Coordinated Universal Time', cities: []},
];
