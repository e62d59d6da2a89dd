import { checkProviders } from './checks';
import { createFakeFrameCacheService } from '../../dev/fakes/fakeFrameCacheService';
import { createTextResponse } from '../../dev/mockServer/responses';
import { setClock, setUpProvider } from '../../test/utils/providerTesting';

const provider = setUpProvider();

async function runChecks() {
  const lines = [];
  const frameCache = createFakeFrameCacheService(provider.server.baseUrl);
  const context = { client: provider.client, frameCache, now: setClock('2027-01-13 14:52') };
  const hasPassed = await checkProviders(context, (line) => lines.push(line));
  return { hasPassed, lines };
}

test('every operation and one frame of each product pass against a working service', async () => {
  const { hasPassed, lines } = await runChecks();

  expect(lines).toEqual(Array(14).fill(expect.stringMatching(/^ok /)));
  expect(hasPassed).toBe(true);
  expect(provider.server.requests.filter(({ operation }) => operation === 'images')).toHaveLength(4);
});

test('each dataset that refuses the key is named once', async () => {
  provider.server.setScenario('serviceDown');

  const { hasPassed, lines } = await runChecks();

  expect(lines.filter((line) => line.startsWith('Apply'))).toEqual([
    expect.stringContaining('15059468'),
    expect.stringContaining('15073877'),
  ]);
  expect(hasPassed).toBe(false);
});

test('a key that every dataset refuses is reported as wrong, without being printed', async () => {
  provider.server.setScenario('badKey');

  const report = (await runChecks()).lines.join('\n');

  expect(report).toContain('Every dataset refused the key');
  expect(report).not.toContain('test-key');
});

test('a listed frame that is not an image fails its product', async () => {
  provider.server.setOverride('images', () => createTextResponse(200, '<html></html>'));

  expect((await runChecks()).lines).toContainEqual(
    expect.stringMatching(/^FAIL {2}getCmpImg .+ not a complete PNG/),
  );
});
