import path from 'node:path';

/** Valid in the source tree only. A bundle reads the copy in its own `generated` directory. */
export const GENERATED_GAZETTEER_PATH = path.join(__dirname, '../../generated/gazetteer.json');
