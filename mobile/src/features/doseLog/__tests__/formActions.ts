import type { LocalDateTime } from '@halflight/core/time';
import { enterText, pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import type { TestServices } from '@halflight/dev/testing/testServices';

export async function saveAtSite(siteName = 'Left thigh'): Promise<void> {
  await pressControl('radio', siteName);
  await pressButton(/^Save/);
}

export async function pickTime(services: TestServices, dateTime: LocalDateTime): Promise<void> {
  services.setPickedDateTime(dateTime);
  await pressButton(/^When/);
}

export async function searchCompound(name: string): Promise<void> {
  await enterText('Name or brand', name);
  await pressButton(new RegExp(`^(Add “)?${name}`));
}
