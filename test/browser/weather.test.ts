import { openApp } from '../utils/browser';
import { AEWOL_EUP, SEOGYO_DONG, U_DONG } from '../utils/userData';
import { scrollToPage, waitForVisiblePage } from '../utils/weatherPreview';

const clock = '2026-10-13T14:52';

const readTitle = (page) => page.getByRole('heading').first().getAttribute('aria-label');

test('the first viewport has the summary, the rain line, the dust line and the start of the strip', async () => {
  const page = await openApp({ areaCodes: [SEOGYO_DONG], params: { scenario: 'rain', clock } });
  const tabBar = await page.getByRole('tablist').boundingBox();

  for (const locator of [
    page.getByText(/체감 .+ 최저 .+ 최고/),
    page.getByText('오후 5시부터 비가 와요'),
    page.getByText(/미세\s.+ · 초미세/),
    page.getByLabel(/^오늘 15시/),
  ]) {
    const { y, height } = await locator.boundingBox();
    expect(y + height).toBeLessThanOrEqual(tabBar.y);
  }
});

test('late lines and a late banner do not move the temperature', async () => {
  const page = await openApp({ path: '/search', width: 320, params: { scenario: 'coldWave', clock } });
  let releaseResponses;
  const release = new Promise((resolve) => (releaseResponses = resolve));
  await page.route(/mock-api.+\/get(?!UltraSrtNcst)/, async (route) => {
    await release;
    await (route.request().url().includes('getMid') ? route.fulfill({ status: 429 }) : route.continue());
  });
  await page.getByRole('textbox').fill('마포구 서교동');
  await page.getByRole('button', { name: /^서교동/ }).click();
  const temperature = page.getByTestId('current-temperature');
  const initialBounds = await temperature.boundingBox();

  releaseResponses();
  await Promise.all([
    page.getByText('한파경보').waitFor(),
    page.getByRole('alert').waitFor(),
    page.getByText(/어제/).waitFor(),
  ]);

  expect(await temperature.boundingBox()).toEqual(initialBounds);
});

test('the strip scrolls without turning the page', async () => {
  const page = await openApp({ areaCodes: [SEOGYO_DONG, U_DONG], params: { clock } });
  const strip = page.getByTestId('step-strip').first();
  await strip.hover();

  await page.mouse.wheel(400, 0);
  await page.waitForFunction((element) => element.scrollLeft >= 400, await strip.elementHandle());

  expect(await readTitle(page)).toContain('서교동');
});

test('the pager keeps its page across a visit to Settings', async () => {
  const page = await openApp({ areaCodes: [SEOGYO_DONG, U_DONG, AEWOL_EUP], params: { clock } });
  await scrollToPage(page, 2);
  await page.getByRole('heading', { name: /애월읍/ }).waitFor();

  await page.getByRole('button', { name: '설정' }).click();
  await page.getByRole('button', { name: '뒤로' }).click();

  await waitForVisiblePage(page, AEWOL_EUP);
  expect(await readTitle(page)).toContain('애월읍');
});

test('a newly saved area opens on its own page', async () => {
  const page = await openApp({ areaCodes: [SEOGYO_DONG, U_DONG], params: { clock } });

  await page.getByRole('button', { name: '지역 추가' }).click();
  await page.getByRole('textbox').fill('애월');
  await page.getByRole('button', { name: /^애월읍/ }).click();

  await waitForVisiblePage(page, AEWOL_EUP);
  expect(await readTitle(page)).toContain('애월읍');
});
