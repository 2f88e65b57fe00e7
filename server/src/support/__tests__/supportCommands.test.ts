import { FREE_ENTITLEMENT } from '@halflight/core/api';
import { describe, expect, it } from 'vitest';
import { formatFailure, setUpTestApi, START_TIME } from '../../__tests__/testApi';
import { parseSupportCommand } from '../supportCommands';

const { server, createDevice } = await setUpTestApi();

async function runCommand(commandLine: string): Promise<string> {
  return parseSupportCommand(commandLine.split(' '), START_TIME)(server.app.database);
}

describe('support commands', () => {
  it('grants an entitlement until 00:00 UTC on a date', async () => {
    const device = await createDevice();

    await runCommand(`grant-entitlement ${device.user.id} annual 2028-01-04`);

    expect((await device.inject({ url: '/entitlement' })).json()).toEqual({
      isPro: true,
      plan: 'annual',
      expiresAt: Date.parse('2028-01-04T00:00Z'),
    });
  });

  it('finds a user by Google subject', async () => {
    const device = await createDevice('108234567890');

    expect(await runCommand('grant-entitlement 108234567890 monthly never')).toContain(
      device.user.id,
    );
  });

  it('revokes an entitlement', async () => {
    const device = await createDevice();
    await runCommand(`grant-entitlement ${device.user.id} monthly never`);

    await runCommand(`revoke-entitlement ${device.user.id}`);

    expect((await device.inject({ url: '/entitlement' })).json()).toEqual(FREE_ENTITLEMENT);
  });

  it('deletes an account', async () => {
    const device = await createDevice();

    await runCommand(`delete-account ${device.user.id} --confirm`);

    expect(formatFailure(await device.inject({ url: '/entitlement' }))).toBe('401 account_deleted');
  });

  it('rotates the sync epoch', async () => {
    const device = await createDevice();
    const { cursor } = await device.pullPage();

    await runCommand('rotate-epoch');

    expect((await device.pullPage()).cursor).not.toBe(cursor);
  });

  it.each([
    ['unknown-command', 'Commands:'],
    ['delete-account user', 'Commands:'],
    ['rotate-epoch user', 'Commands:'],
    ['grant-entitlement user weekly never', 'plan must be monthly or annual, received "weekly"'],
    ['grant-entitlement user annual 2028-02-30', 'expiry must be a future YYYY-MM-DD date'],
    ['grant-entitlement user annual 2027-01-04', 'expiry must be a future YYYY-MM-DD date'],
    ['revoke-entitlement nobody', 'No user has the id or Google subject "nobody"'],
  ])('rejects "%s"', async (commandLine, expectedMessage) => {
    await expect(runCommand(commandLine)).rejects.toThrow(expectedMessage);
  });
});
