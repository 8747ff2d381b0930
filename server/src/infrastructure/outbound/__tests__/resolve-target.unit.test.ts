import { describe, expect, it } from 'vitest';

import { type Destination, resolveTarget } from '../resolve-target';

const DESTINATION: Destination = { host: 'mail.company.example', port: 993, usesTls: true };
const PUBLIC_ADDRESS = '11.22.33.44';

/** `resolveTarget` opens no connection, and this resolver makes no DNS query. */
function createRules(addresses: string[], allowedHosts: string[] = []) {
  return {
    allowedHosts,
    resolveHost: (_host: string, port: number) => Promise.resolve(addresses.map((address) => ({ address, port }))),
  };
}

describe('resolveTarget', () => {
  it('returns the checked address, and the host as the TLS server name', async () => {
    expect(await resolveTarget(createRules([PUBLIC_ADDRESS]), DESTINATION)).toEqual({
      address: '11.22.33.44',
      port: 993,
      tlsOptions: { servername: 'mail.company.example' },
    });
  });

  it.each([
    '0.0.0.0',
    '127.0.0.1',
    '10.1.2.3',
    '172.16.1.2',
    '192.168.1.2',
    '100.64.1.2',
    '169.254.1.2',
    '224.1.2.3',
    '::',
    '::1',
    '::ffff:127.0.0.1',
    '::7f00:1',
    '64:ff9b::a01:203',
    '2002:a01:203::',
    'fd12::3',
    'fe80::3',
  ])('rejects a host that resolves to %s', async (address) => {
    await expect(resolveTarget(createRules([address]), DESTINATION)).rejects.toMatchObject({
      failure: 'host_not_allowed',
    });
  });

  it('rejects a host when only its second address is private', async () => {
    await expect(resolveTarget(createRules([PUBLIC_ADDRESS, '10.1.2.3']), DESTINATION)).rejects.toMatchObject({
      failure: 'host_not_allowed',
    });
  });

  it('rejects a destination without TLS', async () => {
    await expect(
      resolveTarget(createRules([PUBLIC_ADDRESS]), { ...DESTINATION, usesTls: false }),
    ).rejects.toMatchObject({ failure: 'tls_required' });
  });

  it('accepts an allowed host with a private address and without TLS', async () => {
    const rules = createRules(['10.1.2.3'], ['mail.company.example']);

    const target = await resolveTarget(rules, { host: 'Mail.Company.Example.', port: 143, usesTls: false });

    expect(target.address).toBe('10.1.2.3');
  });

  it('rejects a subdomain of an allowed host', async () => {
    await expect(resolveTarget(createRules(['10.1.2.3'], ['company.example']), DESTINATION)).rejects.toMatchObject({
      failure: 'host_not_allowed',
    });
  });

  it('reports ENOTFOUND as host_not_found', async () => {
    const resolveHost = () => Promise.reject(Object.assign(new Error('lookup failed'), { code: 'ENOTFOUND' }));

    await expect(resolveTarget({ allowedHosts: [], resolveHost }, DESTINATION)).rejects.toMatchObject({
      userMessage: 'No server is named mail.company.example. Check the spelling.',
    });
  });
});
