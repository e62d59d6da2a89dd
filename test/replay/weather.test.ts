import { openApp } from '../utils/browser';

test.each(['Asia/Seoul', 'UTC', 'America/Los_Angeles'])(
  'searching 소공동 shows its recorded weather, with the device in %s',
  async (timeZone) => {
    const page = await openApp({
      language: 'en',
      timeZone,
      params: { scenario: 'replay', clock: '2026-10-02T00:45' },
    });

    await page.getByText('Add an area', { exact: true }).click();
    await page.getByRole('textbox').fill('소공동');
    await page.getByRole('button', { name: /^Sogong-dong/ }).click();
    const steps = page.getByTestId('step-strip').getByLabel(/^Today/);
    await steps.first().waitFor();

    expect(await page.getByTestId('current-temperature').textContent()).toBe('15°');
    expect(await page.getByLabel(/^Humidity/).getAttribute('aria-label')).toBe('Humidity 37%');
    expect(await page.getByLabel(/^Wind/).getAttribute('aria-label')).toBe('Wind NW 3.7 m/s');
    expect(await page.getByText(/^Feels like/).textContent()).toContain('L:12° H:21°');
    const stepLabels = await steps.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
    expect(stepLabels.slice(0, 5).map((label) => label.split(', ', 2).join(' '))).toEqual([
      'Today 03:00 13°',
      'Today 06:00 12°',
      'Today 09:00 16°',
      'Today 12:00 20°',
      'Today 15:00 21°',
    ]);
  },
);
