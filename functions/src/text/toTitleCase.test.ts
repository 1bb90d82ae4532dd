import { toTitleCase } from './toTitleCase';

test.each([
  ['METRO WASTEWATER RECLAMATION DISTRICT', 'Metro Wastewater Reclamation District'],
  ['HARRIS COUNTY MUD 155 WWTP', 'Harris County MUD 155 WWTP'],
  ['US GYPSUM CO, LLC', 'US Gypsum Co, LLC'],
  ['1600 PENNSYLVANIA AVE NW', '1600 Pennsylvania Ave NW'],
  ['4306 E 62ND ST', '4306 E 62nd St'],
  ['VASQUEZ BLVD AND I-70', 'Vasquez Blvd and I-70'],
  ['THE CITY OF ST. LOUIS', 'The City of St. Louis'],
  ['KROGER COMPANY, THE', 'Kroger Company, The'],
  ["DEVIL'S SWAMP", "Devil's Swamp"],
  ["O'FALLON/MCKEES ROCKS", "O'Fallon/McKees Rocks"],
  ['MC KEES ROCKS', 'McKees Rocks'],
  ['SUN VALLEY TBA', 'Sun Valley TBA'],
  ['U.S. OIL PLANT II', 'U.S. Oil Plant II'],
  ['PEÑUELAS', 'Peñuelas'],
  ['Former DuPont site', 'Former DuPont site'],
  ['', ''],
])('converts %j to %j', (text, expected) => {
  expect(toTitleCase(text)).toBe(expected);
});
