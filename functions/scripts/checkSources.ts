import { runSourceChecks } from './sources/runSourceChecks';

async function checkSources(): Promise<void> {
  const { AIRNOW_API_KEY = '', CONTACT_ADDRESS } = process.env;
  if (!CONTACT_ADDRESS) {
    console.error('CONTACT_ADDRESS is not set. Set it to your email address for the User-Agent.');
    process.exitCode = 1;
    return;
  }

  const userAgent = `Waft (${CONTACT_ADDRESS})`;
  const results = await runSourceChecks({ fetch, userAgent, airNowApiKey: AIRNOW_API_KEY });
  for (const { name, hasPassed, detail } of results) {
    console.log(`${hasPassed ? 'PASS' : 'FAIL'}  ${name}: ${detail}`);
  }
  process.exitCode = results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
}

void checkSources();
