const { format } = require('node:util');

/** The bottom sheet logs this because the test renderer has no native view handles. */
const IGNORED_MESSAGE = "Couldn't find the scrollable node handle id!";

const problems = [];

for (const method of ['warn', 'error']) {
  console[method] = (...args) => problems.push(format(...args));
}

afterEach(() => {
  const messages = problems.splice(0).filter((message) => message !== IGNORED_MESSAGE);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
