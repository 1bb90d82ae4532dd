import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildGazetteerFile } from './gazetteer/buildGazetteerFile';
import { GENERATED_GAZETTEER_PATH } from './gazetteer/generatedGazetteerPath';

const gazetteerFile = buildGazetteerFile();
mkdirSync(path.dirname(GENERATED_GAZETTEER_PATH), { recursive: true });
writeFileSync(GENERATED_GAZETTEER_PATH, JSON.stringify(gazetteerFile));

const { towns, zipCodes } = gazetteerFile;
console.log(`Generated the gazetteer: ${towns.length} town names, ${zipCodes.length} ZIP codes.`);
