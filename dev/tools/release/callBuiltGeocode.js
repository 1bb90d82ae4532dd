// Runs on plain Node, in a copy of the built functions directory.
const assert = require('node:assert/strict');
const { geocode } = require(process.cwd());

geocode.run({ auth: { uid: 'build-check' }, data: { query: '80216' } }).then(({ places }) => {
  assert.equal(places[0].label, 'Denver, CO 80216');
  console.log(`geocode answered with ${places[0].label}.`);
});
