import { describe, expect, it } from 'vitest';
import { parseServerConfig } from '../config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://halflight:secret@database.example/halflight',
  GOOGLE_CLIENT_IDS: 'ios-client, android-client',
};
const COACH_VARIABLES = {
  COACH_BASE_URL: 'https://model.example/v1',
  COACH_MODEL: 'model',
  COACH_API_KEY: 'key',
};

describe('parseServerConfig', () => {
  it('applies the defaults to unset and empty variables', () => {
    expect(parseServerConfig({ ...REQUIRED_VARIABLES, PORT: '', COACH_MODEL: '' })).toEqual({
      databaseUrl: REQUIRED_VARIABLES.DATABASE_URL,
      googleClientIds: ['ios-client', 'android-client'],
      host: '127.0.0.1',
      port: 3000,
      trustedProxies: [],
      coach: null,
    });
  });

  it('reads the optional variables', () => {
    const variables = {
      ...COACH_VARIABLES,
      HOST: '::',
      PORT: '8080',
      TRUST_PROXY: '10.0.0.0/8,::1',
    };

    expect(parseServerConfig({ ...REQUIRED_VARIABLES, ...variables })).toMatchObject({
      host: '::',
      port: 8080,
      trustedProxies: ['10.0.0.0/8', '::1'],
      coach: { baseUrl: 'https://model.example/v1', model: 'model', apiKey: 'key' },
    });
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'mysql://database.example/halflight'],
    ['GOOGLE_CLIENT_IDS', undefined],
    ['GOOGLE_CLIENT_IDS', ' , '],
    ['PORT', 'http'],
    ['PORT', '65536'],
    ['TRUST_PROXY', 'true'],
    ['COACH_BASE_URL', undefined],
    ['COACH_BASE_URL', 'model.example'],
    ['COACH_MODEL', undefined],
    ['COACH_API_KEY', ''],
  ])('names %s when it is %j', (name, value) => {
    const variables = { ...REQUIRED_VARIABLES, ...COACH_VARIABLES, [name]: value };

    expect(() => parseServerConfig(variables)).toThrow(new RegExp(`^${name} must be .*$`));
  });

  it('names every missing variable at once', () => {
    expect(() => parseServerConfig({})).toThrow(/^DATABASE_URL .*\nGOOGLE_CLIENT_IDS .*$/);
  });
});
