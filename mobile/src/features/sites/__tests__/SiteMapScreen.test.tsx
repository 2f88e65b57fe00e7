import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';

const records = {
  doseLog: [
    buildDoseLog({ site: 'gluteR', takenAt: Date.parse('2026-06-01T08:00Z') }),
    buildDoseLog({ site: 'abdomenL', takenAt: Date.parse('2027-01-11T08:00Z') }),
    buildDoseLog({ site: 'abdomenL', siteZone: 'upper', takenAt: Date.parse('2027-01-18T08:00Z') }),
  ],
};

describe('the site map', () => {
  it('shows how often and how recently a site was used', async () => {
    await renderApp({ url: '/history', records });

    await pressButton(/^Injection sites/);

    expect(
      screen.getByLabelText('Left abdomen, 2 doses, Last used: 3 days ago, Upper 1 · lower 0'),
    ).toBeOnTheScreen();
  });

  it('counts the doses of the selected period', async () => {
    await renderApp({ url: '/sites', records });
    await pressControl('radio', 'Back');
    expect(screen.getByLabelText('Right glute, 0 doses')).toBeOnTheScreen();

    await pressControl('radio', 'All time');

    expect(screen.getByLabelText('Right glute, 1 dose')).toBeOnTheScreen();
  });

  it('shows the empty state', async () => {
    await renderApp({ url: '/sites' });

    expect(screen.getByText('No sites yet')).toBeOnTheScreen();
  });
});
