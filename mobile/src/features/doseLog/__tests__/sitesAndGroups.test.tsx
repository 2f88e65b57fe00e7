import type { InjectionSite } from '@halflight/core/records';
import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildLinkedLog, getDoseId } from '@halflight/dev/testing/doseBuilders';
import { buildDoseLog, buildStage } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { saveAtSite } from './formActions';

const TODAY = '2027-01-21';
const plan = buildPlan({ startDate: TODAY });

describe('the site picker', () => {
  const usedSites: [InjectionSite, string][] = [
    ['gluteL', '2027-01-01'],
    ['armR', '2027-01-07'],
    ['abdomenL', '2027-01-13'],
    ['thighR', '2027-01-18'],
  ];
  const doseLog = usedSites.map(([site, date]) =>
    buildDoseLog({ site, takenAt: Date.parse(date) }),
  );
  const options = {
    url: `/log-dose?doseIds=${getDoseId(plan, TODAY)}`,
    records: buildDiary(plan, { doseLog }),
  };

  it('shows the last 3 sites, newest first', async () => {
    await renderApp(options);

    const badges = screen.getAllByText(/^(Left|Right) /);

    expect(badges.map(({ props }) => props.children)).toEqual([
      'Right thigh',
      'Left abdomen',
      'Right arm',
    ]);
  });

  it('tells a screen reader when each site was last used', async () => {
    await renderApp(options);

    expect(screen.getByRole('radio', { name: 'Right thigh' })).toHaveProp(
      'accessibilityHint',
      '3 days ago',
    );
  });

  it('shows a notice for a site used in the last 7 days, and still saves', async () => {
    const { listRecords } = await renderApp(options);

    await pressControl('radio', 'Right thigh');
    expect(screen.getByText('You used this site in the last 7 days')).toBeOnTheScreen();
    await pressButton('Save dose');

    expect(listRecords('doseLog')).toHaveLength(doseLog.length + 1);
  });

  it('shows no notice for a site used 8 days ago', async () => {
    await renderApp(options);

    await pressControl('radio', 'Left abdomen');

    expect(screen.queryByText(/You used this site/)).not.toBeOnTheScreen();
  });

  it.each([
    { view: 'Back', siteName: 'Right glute', site: 'gluteR' },
    { view: 'List', siteName: 'Other site', site: 'other' },
  ])('selects $site in the $view view', async ({ view, siteName, site }) => {
    const { listRecords } = await renderApp({ ...options, records: plan });

    await pressControl('radio', view);
    await saveAtSite(siteName);

    expect(listRecords('doseLog')).toMatchObject([{ site }]);
  });

  it('saves the zone of an abdomen site', async () => {
    const { listRecords } = await renderApp({ ...options, records: plan });

    await pressControl('radio', 'Middle abdomen');
    await pressControl('checkbox', 'Lower');
    await pressButton('Save dose');

    expect(listRecords('doseLog')).toMatchObject([{ site: 'abdomenMid', siteZone: 'lower' }]);
  });

  it('drops the zone when the site changes', async () => {
    const { listRecords } = await renderApp({ ...options, records: plan });
    await pressControl('radio', 'Middle abdomen');
    await pressControl('checkbox', 'Lower');

    await saveAtSite('Left thigh');

    expect(listRecords('doseLog')).toMatchObject([{ site: 'thighL', siteZone: null }]);
  });
});

describe('compounds that are due together', () => {
  const otherPlan = buildPlan({
    compoundId: 'ipamorelin',
    startDate: TODAY,
    unit: 'mcg',
    stages: [buildStage({ amount: 200 })],
  });
  const url = `/log-dose?doseIds=${getDoseId(plan, TODAY)},${getDoseId(otherPlan, TODAY)}`;
  const records = buildDiary(plan, otherPlan);

  it('logs each with its own amount at one site', async () => {
    const { listRecords } = await renderApp({ url, records });

    await enterText('Amount of Ipamorelin', '150');
    await pressControl('radio', 'Left thigh');
    await pressButton('Save 2 doses');

    expect(listRecords('doseLog')).toMatchObject([
      { scheduledDoseId: getDoseId(plan, TODAY), amount: 0.5, unit: 'mg', site: 'thighL' },
      { scheduledDoseId: getDoseId(otherPlan, TODAY), amount: 150, unit: 'mcg', site: 'thighL' },
    ]);
  });

  it('logs each at its own site', async () => {
    const { listRecords } = await renderApp({ url, records });
    await pressControl('radio', 'Left thigh');

    await pressControl('switch', 'Same site for all');
    const picker = within(screen.getByLabelText('Site for Ipamorelin'));
    await runAction(() => fireEvent.press(picker.getByRole('radio', { name: 'Right arm' })));
    await pressButton('Save 2 doses');

    expect(listRecords('doseLog')).toMatchObject([{ site: 'thighL' }, { site: 'armR' }]);
  });

  it('neither validates nor logs a compound that is left out', async () => {
    const { listRecords } = await renderApp({ url, records });
    await enterText('Amount of Semaglutide', '');

    await pressControl('checkbox', 'Include Semaglutide');
    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([{ compoundId: 'ipamorelin' }]);
  });

  it('requires at least one compound', async () => {
    await renderApp({ url, records });
    await pressControl('checkbox', 'Include Semaglutide');
    await pressControl('checkbox', 'Include Ipamorelin');

    await pressButton('Save dose');

    expect(screen.getByText('Include at least one compound.')).toBeOnTheScreen();
  });

  it('omits a compound that is already logged', async () => {
    await renderApp({
      url,
      records: buildDiary(records, { doseLog: [buildLinkedLog(plan, TODAY)] }),
    });

    expect(screen.getByText('Already logged: Semaglutide.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('200');
  });

  it('lists the logs when every compound is already logged', async () => {
    const doseLog = [buildLinkedLog(plan, TODAY), buildLinkedLog(otherPlan, TODAY)];
    await renderApp({ url, records: buildDiary(records, { doseLog }) });

    expect(screen.getByText('These doses are already logged')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Save/ })).not.toBeOnTheScreen();
  });
});
