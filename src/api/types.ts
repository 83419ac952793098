import type { components } from './schema';

/** Every type of the server's OpenAPI document, e.g. `Schemas['Tile']`. */
export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Category = Schemas['Category'];
export type Continent = Schemas['ContinentCode'];
export type ContinentSummary = Schemas['Continent'];
export type Country = Schemas['Country'];
export type Creator = Schemas['Creator'];
export type MapDetail = Schemas['MapDetail'];
export type MapSummary = Schemas['MapSummary'];
export type Media = Schemas['Media'];
export type Place = Schemas['Place'];
export type UserSummary = Schemas['UserSummary'];
