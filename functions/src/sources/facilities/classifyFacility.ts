import type { FacilityCategory } from '@waft/core';

export interface Industry {
  name: string;
  naicsCodes: readonly string[];
  sicCodes: readonly string[];
}

interface CodeRule {
  category: FacilityCategory;
  naics: readonly string[];
  sic: readonly string[];
}

/** Code prefixes by category. ECHO marks no code as primary, so the first matching row wins. */
// prettier-ignore
const CODE_RULES: readonly CodeRule[] = [
  { category: 'rendering',          naics: ['311613'],                  sic: ['2077'] },
  { category: 'paper_mill',         naics: ['3221'],                    sic: ['2611', '2621', '2631'] },
  { category: 'refinery',           naics: ['32411'],                   sic: ['2911'] },
  { category: 'asphalt',            naics: ['32412'],                   sic: ['2951', '2952'] },
  { category: 'brewery_distillery', naics: ['31212', '31213', '31214'], sic: ['2082', '2084', '2085'] },
  { category: 'food_processing',    naics: ['311'],                     sic: ['20'] },
  { category: 'farm_animal',        naics: ['1121', '1122', '1123', '1124', '11292', '11293', '11299'],
                                    sic: ['021', '024', '025', '0271', '0272', '029'] },
  { category: 'wastewater',         naics: ['22132'],                   sic: ['4952'] },
  { category: 'landfill',           naics: ['562212'],                  sic: [] },
];

/** Other waste, organic chemicals, fertilizer, coke and steel, tanning, and wood preserving. */
const OTHER_PREFIXES = {
  naics: ['5622', '32519', '32531', '324199', '33111', '3161', '321114'],
  sic: ['4953', '286', '2873', '2874', '2875', '3312', '3111', '2491'],
};
const WASTE_PREFIXES = { naics: ['5622'], sic: ['4953'] };
const CONSTRUCTION_PREFIXES = { naics: ['23'], sic: ['15', '16', '17'] };
const HOUSEHOLD_PREFIXES = { naics: ['814'], sic: ['88'] };
/** NAICS 999999 and SIC 9999 mean "unclassified". */
const FILLER_PREFIX = '9999';
/** Soft drinks and ice are in SIC 20 but have no odor. */
const ODORLESS_SIC_CODES = ['2086', '2097'];

const LANDFILL_NAME_PATTERN = /\b(LANDFILL|LDFL)\b/i;
/** `STP` (sewage treatment plant) counts only as the last word: road projects also use it. */
const WASTEWATER_NAME_PATTERN =
  /\b(WWTP|WWTF|WPCP|STP$|WASTEWATER TREATMENT|SEWAGE TREATMENT|WATER RECLAMATION)\b/i;
const SEWER_NETWORK_NAME_PATTERN =
  /\b(MS4|CSO|COLLECTION SYSTEM|LIFT STATION|PUMP STATION|INTERCEPTOR|FORCE MAIN)\b/i;
/** Includes the abbreviations of single-residence and small-flow treatment plants. */
const PRIVATE_HOME_NAME_PATTERN = /\b(SR ?STP|RES STP|SFTF|RESIDENCE|SINGLE.FAMILY)\b/i;

function hasPrefix(code: string, prefixes: readonly string[]): boolean {
  return prefixes.some((prefix) => code.startsWith(prefix));
}

function hasAnyCode({ naicsCodes, sicCodes }: Industry, prefixes: Omit<CodeRule, 'category'>) {
  return (
    naicsCodes.some((code) => hasPrefix(code, prefixes.naics)) ||
    sicCodes.some((code) => hasPrefix(code, prefixes.sic))
  );
}

function isConstructionPermit(industry: Industry): boolean {
  const { naics, sic } = CONSTRUCTION_PREFIXES;
  return (
    hasAnyCode(industry, CONSTRUCTION_PREFIXES) &&
    industry.naicsCodes.every((code) => hasPrefix(code, [...naics, FILLER_PREFIX])) &&
    industry.sicCodes.every((code) => hasPrefix(code, [...sic, FILLER_PREFIX]))
  );
}

function isPrivateHome(industry: Industry): boolean {
  return PRIVATE_HOME_NAME_PATTERN.test(industry.name) || hasAnyCode(industry, HOUSEHOLD_PREFIXES);
}

function findCategory(industry: Industry): FacilityCategory | null {
  const isNamedLandfill = LANDFILL_NAME_PATTERN.test(industry.name);
  if (isNamedLandfill && hasAnyCode(industry, WASTE_PREFIXES)) return 'landfill';

  const sicCodes = industry.sicCodes.filter((code) => !ODORLESS_SIC_CODES.includes(code));
  const rule =
    CODE_RULES.find(({ naics }) => industry.naicsCodes.some((code) => hasPrefix(code, naics))) ??
    CODE_RULES.find(({ sic }) => sicCodes.some((code) => hasPrefix(code, sic)));
  if (rule) return rule.category;

  if (WASTEWATER_NAME_PATTERN.test(industry.name)) return 'wastewater';
  if (isNamedLandfill) return 'landfill';
  return hasAnyCode(industry, OTHER_PREFIXES) ? 'other' : null;
}

/** Returns null for a facility that must not become a pin. */
export function classifyFacility(industry: Industry): FacilityCategory | null {
  if (isConstructionPermit(industry) || isPrivateHome(industry)) return null;
  const category = findCategory(industry);
  const isSewerNetwork =
    category === 'wastewater' && SEWER_NETWORK_NAME_PATTERN.test(industry.name);
  return isSewerNetwork ? null : category;
}
