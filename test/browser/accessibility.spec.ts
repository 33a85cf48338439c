import { findAccessFaults } from './audit';
import { expect, test } from './fixtures';
import type { Phone } from '../preview/phone';
import { TOURS } from './tours';

test.use({ viewport: { width: 320, height: 844 } });

for (const [name, tour] of Object.entries(TOURS)) {
  test(`${name}: WCAG 2.2 AA, named targets of 44, and nothing cut off at 320 wide`, async ({
    preview,
    openPhone,
  }) => {
    let phone: Phone;
    await tour({
      preview,
      openPhone: async (cook, opening) => (phone = await openPhone(cook, opening)),
      async stopAt(text) {
        await expect(phone.text(text).first()).toBeVisible();
        // A phone has no pointer to tint what lies under it.
        await phone.page.mouse.move(0, 0);
        expect.soft(await findAccessFaults(phone.page), `at "${text}"`).toEqual([]);
      },
    });
  });
}

test('the audit notices faint text, a nameless or small control and an overflow', async ({ page }) => {
  await page.setContent('<button></button><p style="color: #bbb; width: 400px">Leeks</p>');
  const faults = (await findAccessFaults(page)).join();
  for (const fault of ['color-contrast', 'No name', 'Too small', 'Overflows sideways'])
    expect(faults).toContain(fault);
});
