import { hasClubScope, hasDistrictScope } from '../../authorization/scopes.js';
import type { SessionUser } from '../../authorization/sessionUser.js';
import type { Queryable } from '../../database/query.js';
import { removeDuplicates, storableTextSchema } from '../../http/fields.js';
import { RequestError } from '../../http/RequestError.js';
import { KARNATAKA_DISTRICTS } from '../districts/karnatakaDistricts.js';
import {
  type ClubRow,
  type DistrictRow,
  listActiveDistricts,
  listClubSuggestions,
  listNameKeys,
  listUnrejectedClubs,
  type NameKeys,
} from './directoryQueries.js';
import { MAX_CELL_LENGTH } from './RowReader.js';

// Each is compared with every club. A file with more has the wrong column, not spelling mistakes.
const MAX_SUGGESTION_COUNT = 200;
const DISTRICT_SUFFIX_PATTERN = /(district|dist|ಜಿಲ್ಲೆ)$/;
const DISTRICT_SPELLINGS = KARNATAKA_DISTRICTS.map(({ name, kannadaName, aliases }) => [
  name,
  kannadaName,
  ...aliases,
]);

/** Finds districts and clubs by the names that one file uses for them. */
export class Directory {
  private readonly districtsByKey = new Map<string, DistrictRow>();
  private readonly clubsByKey = new Map<string, ClubRow[]>();
  private suggestionsByName = new Map<string, string>();

  private constructor(
    private readonly user: SessionUser,
    private readonly keysByName: Map<string, NameKeys>,
    readonly clubs: ClubRow[],
  ) {
    for (const club of clubs) this.addClub(club);
  }

  /** Only the stored names and `cellTexts` can be looked up, because PostgreSQL normalizes them. */
  static async load(database: Queryable, user: SessionUser, cellTexts: string[]): Promise<Directory> {
    const districts = await listActiveDistricts(database);
    const clubs = await listUnrejectedClubs(database);
    const names = removeDuplicates([
      ...cellTexts,
      ...DISTRICT_SPELLINGS.flat(),
      ...districts.flatMap(({ name, kannadaName }) => [name, kannadaName ?? name]),
      ...clubs.map((club) => club.name),
    ]).filter((name) => name.length <= MAX_CELL_LENGTH && storableTextSchema.safeParse(name).success);
    const keys = await listNameKeys(database, names);

    const directory = new Directory(user, new Map(keys.map((row) => [row.name, row])), clubs);
    directory.addDistricts(districts);
    return directory;
  }

  async loadSuggestions(database: Queryable, clubNames: string[]): Promise<void> {
    const unknownNames = removeDuplicates(clubNames)
      .filter((name) => this.listKeys(name).length > 0 && this.listClubs(name).length === 0)
      .slice(0, MAX_SUGGESTION_COUNT);
    const clubIds = this.clubs.filter((club) => club.isActive && this.isInScope(club)).map((club) => club.id);
    const rows = await listClubSuggestions(database, unknownNames, clubIds);
    this.suggestionsByName = new Map(rows.map((row) => [row.name, row.suggestion]));
  }

  /** Registers `club` under `name`, which is a cell's text for a club that is not stored yet. */
  addClub(club: ClubRow, name = club.name): void {
    for (const key of this.listKeys(name))
      this.clubsByKey.set(key, [...(this.clubsByKey.get(key) ?? []), club]);
  }

  listClubs(name: string): ClubRow[] {
    return removeDuplicates(this.listKeys(name).flatMap((key) => this.clubsByKey.get(key) ?? []));
  }

  getDistrict(name: string): DistrictRow {
    const district = this.districtsByKey.get(this.getDistrictKey(name));
    if (!district) throw new RequestError('cell_district_unknown');
    return district;
  }

  /** Of several clubs with one name, takes the one in `clubDistrict`, in the skater's district, or in scope. */
  getClub(
    name: string,
    clubDistrict: DistrictRow | undefined,
    skaterDistrict: DistrictRow | undefined,
  ): ClubRow {
    const namesakes = this.listClubs(name);
    if (namesakes.length === 0) {
      const suggestion = this.suggestionsByName.get(name);
      if (!suggestion) throw new RequestError('cell_club_unknown');
      throw new RequestError('cell_club_misspelled', { parameters: { suggestion } });
    }

    let clubs = namesakes.filter((club) => !clubDistrict || club.districtId === clubDistrict.id);
    const preferences = [
      (club: ClubRow) => club.districtId === skaterDistrict?.id,
      (club: ClubRow) => this.isInScope(club),
    ];
    for (const isPreferred of preferences) {
      if (clubs.some(isPreferred)) clubs = clubs.filter(isPreferred);
    }
    const club = clubs.length > 1 ? this.findExactMatch(clubs, name) : clubs[0];
    if (!club) throw new RequestError(clubs.length > 1 ? 'cell_club_ambiguous' : 'cell_club_not_in_district');
    if (!this.isInScope(club)) throw new RequestError('cell_club_out_of_scope');
    if (!club.isActive) throw new RequestError('cell_club_inactive');
    return club;
  }

  private findExactMatch(clubs: ClubRow[], name: string): ClubRow | undefined {
    const isOneDistrict = new Set(clubs.map((club) => club.districtId)).size === 1;
    return isOneDistrict ? clubs.find((club) => club.name === name) : undefined;
  }

  private isInScope(club: ClubRow): boolean {
    return hasClubScope(this.user, club.id) || hasDistrictScope(this.user, club.districtId);
  }

  private listKeys(name: string): string[] {
    const keys = this.keysByName.get(name);
    return keys?.sortedKey ? [`sorted:${keys.sortedKey}`, `unspaced:${keys.unspacedKey}`] : [];
  }

  private getDistrictKey(name: string): string {
    return this.keysByName.get(name)?.unspacedKey.replace(DISTRICT_SUFFIX_PATTERN, '') || name;
  }

  /** A district's own names take precedence over the aliases of another. */
  private addDistricts(districts: DistrictRow[]): void {
    for (const district of districts) {
      for (const name of [district.name, district.kannadaName ?? district.name]) {
        this.districtsByKey.set(this.getDistrictKey(name), district);
      }
    }
    for (const spellings of DISTRICT_SPELLINGS) {
      const keys = spellings.map((name) => this.getDistrictKey(name));
      const district = keys.map((key) => this.districtsByKey.get(key)).find(Boolean);
      for (const key of keys) {
        if (district && !this.districtsByKey.has(key)) this.districtsByKey.set(key, district);
      }
    }
  }
}
