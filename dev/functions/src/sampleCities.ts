export const DENVER = { name: 'DENVER', stateCode: 'CO', lat: 39.7877, lon: -104.9611 };
export const PITTSBURGH = { name: 'PITTSBURGH', stateCode: 'PA', lat: 40.4406, lon: -79.9959 };
export const HOUSTON = { name: 'HOUSTON', stateCode: 'TX', lat: 29.7633, lon: -95.3633 };

export type SampleCity = typeof DENVER;
