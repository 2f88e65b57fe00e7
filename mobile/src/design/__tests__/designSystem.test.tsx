import { recordAnnouncements } from '@halflight/dev/testing/announcements';
import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { buildThursdayPlan } from '@halflight/dev/testing/doseScenarios';
import { buildCheckIn, buildWeightEntry } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { advanceTime, pressButton, runAction } from '@halflight/dev/testing/screenActions';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Dimensions, ScrollView, View } from 'react-native';
import { ToastHost } from '../overlays/ToastHost';
import { countStretchedRows } from './stretchedRows';

const plan = buildThursdayPlan();

function findHostParent({ parent }) {
  return typeof parent.type === 'string' ? parent : findHostParent(parent);
}

describe('layout in Yoga', () => {
  it.each(['/', '/calendar', '/weights/new', '/log-dose?compoundId=semaglutide'])(
    'has no row that takes the width of its siblings on %s',
    async (url) => {
      await renderApp({ url, records: plan });

      expect(countStretchedRows()).toBe(0);
    },
  );
});

describe('ListRow at 200% text', () => {
  const window = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...window, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window }));

  it('shows its value below the title', async () => {
    await renderApp({
      url: '/weights',
      records: {
        weightEntry: [buildWeightEntry({ valueKg: 80 }), buildWeightEntry({ valueKg: 80 })],
      },
    });

    expect(screen.getByText('0 lb')).toHaveStyle({ alignSelf: 'flex-start', maxWidth: '100%' });
  });
});

describe('rows in a 320 pt window', () => {
  const window = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...window, width: 320 } }));
  afterAll(() => Dimensions.set({ window }));

  it('shows the selected option of a SelectRow below its title', async () => {
    await renderApp({ url: '/settings' });

    expect(findHostParent(screen.getByText('Weight unit'))).toContainElement(
      screen.getByText('Pounds'),
    );
  });
});

describe('toast', () => {
  it('announces each of two identical messages', async () => {
    await renderApp({
      url: '/check-in',
      records: { checkIn: [buildCheckIn({ date: '2027-01-21' })] },
    });
    const announcements = recordAnnouncements();

    await pressButton('Saved');
    await pressButton('Saved');

    expect(announcements).toEqual(['Check-in saved', 'Check-in saved']);
  });

  it('stays above a tall footer', async () => {
    await renderApp({ records: plan });
    await pressButton('Skip');
    await runAction(() => router.push('/weights/new'));
    const button = screen.getByRole('button', { name: 'Save weight' });

    await runAction(() =>
      fireEvent(button, 'layout', { nativeEvent: { layout: { height: 150 } } }),
    );

    expect(screen.UNSAFE_getByType(ToastHost).findByType(View).children[0]).toHaveStyle({
      bottom: 162,
    });
  });

  it('removes Undo after 8 seconds', async () => {
    await renderApp({ records: plan });
    await pressButton('Skip');

    await advanceTime(8000);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('keeps Undo longer under a screen reader', async () => {
    await renderApp({ records: plan });
    jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);
    await pressButton('Skip');

    await advanceTime(19_000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });
});

describe('FieldError', () => {
  it('is announced again after each failed submit', async () => {
    await renderApp({ url: '/weights/new' });
    const announcements = recordAnnouncements();

    await pressButton('Save weight');
    await pressButton('Save weight');

    expect(announcements).toEqual(['Enter your weight.', 'Enter your weight.']);
  });
});

describe('Sheet', () => {
  it('is modal for VoiceOver', async () => {
    await renderApp({ records: plan });

    await pressButton(/^More actions/);

    expect(screen.getByLabelText(/^Semaglutide, Today/)).toHaveProp(
      'accessibilityViewIsModal',
      true,
    );
  });

  it('closes when a link opens another screen', async () => {
    await renderApp({ records: plan });
    await pressButton(/^More actions/);

    await runAction(() => router.push('/history'));

    expect(screen.queryByRole('button', { name: 'Skip dose' })).toBeNull();
  });
});

describe('ChipSelector', () => {
  it('scrolls to the selected chip', async () => {
    const records = buildDiary(plan, buildThursdayPlan({ compoundId: 'tirzepatide' }));
    await renderApp({ url: '/levels?compoundId=tirzepatide', records });
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo');
    const chip = screen.getByRole('radio', { name: 'Tirzepatide' });

    await runAction(() => fireEvent(chip, 'layout', { nativeEvent: { layout: { x: 500 } } }));

    expect(scrollTo).toHaveBeenLastCalledWith({ x: 452 });
  });
});
