import { buildTitrationFixture, type PlanFixture } from '@halflight/dev/testing/planFixtures';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

export const titration = buildTitrationFixture();

export function openDetail({ records, detailPath }: PlanFixture = titration): Promise<RenderedApp> {
  return renderApp({ url: detailPath, records });
}

export function listDoseDates(): string[] {
  return screen
    .queryAllByRole('img', { name: /^\w{3} \d+/ })
    .map((tile) => tile.props['aria-label']);
}
