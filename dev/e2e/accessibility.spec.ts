import AxeBuilder from '@axe-core/playwright';
import { createSampleDiary } from '../sampleData/sampleDiary';
import { expect, test } from '../testing/browser/fixtures';
import { TEST_CLOCK } from '../testing/testClock';

/** The rules on roles, labels and states, which apply to native views too. */
const RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'nested-interactive',
  'role-img-alt',
];

const diary = createSampleDiary(TEST_CLOCK);
const protocolPath = `/protocols/${diary.protocol[0].id}`;
const PATHS = [
  '/',
  '/calendar',
  '/levels',
  '/check-in',
  '/insights',
  protocolPath,
  `${protocolPath}/edit`,
  '/log-dose',
  '/history',
  '/reminders',
  '/supplies',
  '/supplies/new',
  '/weights',
  '/workouts/new',
  '/coach',
  '/report',
  '/settings',
];

test('every control on the main screens has a role, a label and its state', async ({
  app,
  page,
}) => {
  await app.open({ records: diary, isPro: true });

  for (const path of PATHS) {
    await app.navigateTo(path);
    await expect(page).toHaveURL(path);
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withRules(RULES)
      .analyze();

    expect
      .soft(
        violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${path}: ${id}: ${html}`)),
      )
      .toEqual([]);
  }
});
