import { GENERATED_GAZETTEER_PATH } from '../scripts/gazetteer/generatedGazetteerPath';
import { createGazetteerGetter } from '../src/geocoding/gazetteer/loadGazetteer';

export const getGazetteer = createGazetteerGetter(GENERATED_GAZETTEER_PATH);
