import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import type { ConfigContext } from 'expo/config';
import type { ExportedConfig, ExportedConfigWithProps } from 'expo/config-plugins';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import createAppConfig from '@/app.config';

const SETTINGS = mapValues(parseEnv(readFileSync('.env.example', 'utf8')), () => 'placeholder');

function readAppConfig(settings: Record<string, string>): ExportedConfig {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...settings });
  return createAppConfig({ config: { name: 'Brimful', slug: 'brimful' } } as ConfigContext);
}

afterEach(() => jest.restoreAllMocks());

test('the config is readable with no settings, as the EAS CLI requires', () => {
  expect(readAppConfig({}).slug).toBe('brimful');
});

describe.each(['android', 'ios'] as const)('the %s prebuild', (platform) => {
  async function runSettingsCheck(settings: Record<string, string>) {
    const config = readAppConfig(settings);
    await config.mods?.[platform]?.dangerous?.({ ...config, modRequest: {} } as ExportedConfigWithProps);
  }

  test('accepts the settings in .env.example', async () => {
    await expect(runSettingsCheck(SETTINGS)).resolves.toBeUndefined();
  });

  test.each(Object.keys(SETTINGS))('fails without %s', async (name) => {
    await expect(runSettingsCheck(omit(SETTINGS, name))).rejects.toThrow(`Missing ${name}.`);
  });
});
