import { getCountryData, type TCountryCode } from 'countries-list';

import type { Continent } from '../../api/types';
import { getCountryName } from '../../i18n';
import type { MapCard, PlaceCard } from '../../offline/cards';
import type { LibrarySnapshot } from '../../offline/snapshot';
import type { Collection, LibraryItem } from '../../offline/types';
import { getDistanceMeters, type Coordinates } from '../../utils/geo/coordinates';
import { normalizeForSearch } from '../../utils/text';

export const FILTER_NAMES = ['continent', 'country', 'creator'] as const;

export type FilterName = (typeof FILTER_NAMES)[number];

export type Filters = Partial<Record<FilterName, FilterOption>>;

export type SortOrder = 'date' | 'distance';

interface BaseRow {
  item: LibraryItem;
  /** The row's continent code, country code and creator id. */
  filterValues: Partial<Record<FilterName, string>>;
  creatorName: string | undefined;
  position: Coordinates | null;
  searchTexts: (string | undefined)[];
}

export interface MapRow extends BaseRow {
  type: 'map';
  /** Undefined until the map has been fetched. */
  card: MapCard | undefined;
  visitedCount: number;
}

export interface PlaceRow extends BaseRow {
  type: 'place';
  card: PlaceCard;
}

export type SavedRow = MapRow | PlaceRow;

export interface FilterOption {
  value: string;
  creatorName: string | undefined;
  rowCount: number;
}

function getContinent(countryCode: string): Continent | undefined {
  return getCountryData(countryCode as TCountryCode).continent;
}

function createMapRow(item: LibraryItem, card: MapCard | undefined, visitedCount: number): MapRow {
  const summary = card?.summary;
  return {
    type: 'map',
    item,
    card,
    visitedCount,
    filterValues: {
      continent: summary?.continent,
      country: summary?.countryCode,
      creator: summary?.owner.id,
    },
    creatorName: summary?.owner.displayName,
    position: summary?.position ?? null,
    searchTexts: [summary?.title],
  };
}

function createPlaceRow(item: LibraryItem, card: PlaceCard): PlaceRow {
  const country = card.countryCode ?? undefined;
  return {
    type: 'place',
    item,
    card,
    filterValues: {
      continent: country && getContinent(country),
      country,
      creator: card.creator?.id,
    },
    creatorName: card.creator?.displayName,
    position: card,
    searchTexts: [card.name, card.noteExcerpt],
  };
}

/** A visit to a place that has left its map no longer counts towards that map. */
function countVisitsByMap({ items, placeCards }: LibrarySnapshot): Map<string, number> {
  const counts = new Map<string, number>();
  for (const placeId of items.visits.keys()) {
    const card = placeCards.get(placeId);
    if (card?.isAvailable) counts.set(card.mapId, (counts.get(card.mapId) ?? 0) + 1);
  }
  return counts;
}

/** The rows of one tab, newest first. */
export function createRows(snapshot: LibrarySnapshot, collection: Collection): SavedRow[] {
  const visitCounts = countVisitsByMap(snapshot);
  return [...snapshot.items[collection].values()]
    .map((item) => ({ item, time: Date.parse(item.savedAt) }))
    .sort((first, second) => second.time - first.time)
    .flatMap(({ item }): SavedRow[] => {
      if (collection === 'savedMaps') {
        return [
          createMapRow(
            item,
            snapshot.mapCards.get(item.targetId),
            visitCounts.get(item.targetId) ?? 0,
          ),
        ];
      }
      const card = snapshot.placeCards.get(item.targetId);
      return card ? [createPlaceRow(item, card)] : [];
    });
}

export function filterRows(rows: SavedRow[], filters: Filters): SavedRow[] {
  return rows.filter(({ filterValues }) =>
    FILTER_NAMES.every((name) => !filters[name] || filters[name].value === filterValues[name]),
  );
}

const searchTextByRow = new WeakMap<SavedRow, string>();

function getSearchText(row: SavedRow): string {
  let text = searchTextByRow.get(row);
  if (text === undefined) {
    const { country } = row.filterValues;
    const countryNames = country
      ? [getCountryName(country, 'en'), getCountryName(country, 'he')]
      : [];
    text = normalizeForSearch([...row.searchTexts, row.creatorName, ...countryNames].join(' '));
    searchTextByRow.set(row, text);
  }
  return text;
}

/** Keeps the rows that contain every word of `query`, whatever the case or accents. */
export function searchRows(rows: SavedRow[], query: string): SavedRow[] {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  return rows.filter((row) => words.every((word) => getSearchText(row).includes(word)));
}

/** Nearest first. Rows without a position come last. */
export function sortRowsByDistance(rows: SavedRow[], origin: Coordinates): SavedRow[] {
  return rows
    .map((row) => ({
      row,
      meters: row.position ? getDistanceMeters(origin, row.position) : Number.MAX_VALUE,
    }))
    .sort((first, second) => first.meters - second.meters)
    .map(({ row }) => row);
}

/** The values of filter `name` among the rows that pass the other filters, most frequent first. */
export function listFilterOptions(
  rows: SavedRow[],
  filters: Filters,
  name: FilterName,
): FilterOption[] {
  const options = new Map<string, FilterOption>();
  for (const { filterValues, creatorName } of filterRows(rows, { ...filters, [name]: undefined })) {
    const value = filterValues[name];
    if (!value) continue;
    options.set(value, { value, creatorName, rowCount: (options.get(value)?.rowCount ?? 0) + 1 });
  }
  return [...options.values()].sort((first, second) => second.rowCount - first.rowCount);
}
