import { describe, expect, it } from 'vitest';

import { parseConfiguration } from '#configuration';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/paraph',
  SMTP_URL: 'smtp://localhost:25',
  MAIL_FROM: 'paraph@paraph.example',
  PUBLIC_URL: 'https://paraph.example/',
  SECRET_KEY: 'ab'.repeat(32),
};

describe('parseConfiguration', () => {
  it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
    expect(() => parseConfiguration({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(`${name}: is required`);
  });

  it.each([
    ['SECRET_KEY', 'secret'],
    ['SMTP_URL', 'mail.paraph.example'],
    ['PORT', 'eighty'],
    ['REDIS_URL', 'localhost:6379'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => parseConfiguration({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(`${name}: must be`);
  });

  it('requires S3_BUCKET with S3_ENDPOINT, so that files do not go to the local disk unnoticed', () => {
    const variables = { ...REQUIRED_VARIABLES, S3_ENDPOINT: 'https://files.paraph.example' };

    expect(() => parseConfiguration(variables)).toThrow('S3_BUCKET: is required');
  });

  it('uses the default of a variable that is empty', () => {
    expect(parseConfiguration({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(3000);
  });

  it('keeps the letter case of SIGN_ON_REDIRECT_URLS, which are compared exactly', () => {
    const variables = { ...REQUIRED_VARIABLES, SIGN_ON_REDIRECT_URLS: 'https://paraph.example/App/sso' };

    expect(parseConfiguration(variables).SIGN_ON_REDIRECT_URLS).toEqual(['https://paraph.example/App/sso']);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(parseConfiguration(REQUIRED_VARIABLES).PUBLIC_URL).toBe('https://paraph.example');
  });
});
