import translations from '../../src/localization/translations';
import type { Language } from '../../src/types/records';
import type { DrivenWorkbench } from './driver';

type Visit = (screen: string) => Promise<unknown>;

/** From a new install: through onboarding and pairing, to a phone with two computers and a history. */
export async function tourFirstRun(workbench: DrivenWorkbench, language: Language, visit: Visit) {
  const { tap, see, server, loadDemo } = workbench;
  const words = translations[language];
  for (const step of ['welcome', 'carrier', 'permissions', 'autoStart'] as const) {
    await see(words.onboarding[step].title);
    await visit(`onboarding-${step}`);
    await tap(words.onboarding[step].next);
  }
  for (const tab of ['usage', 'computers', 'home'] as const) {
    await workbench.tab(words[tab].title);
    await visit(`${tab}-empty`);
  }
  await tap(words.home.start);
  await see(words.link.group.showQr);
  await visit('home-waiting');

  for (const setup of [
    { name: 'Work laptop', os: 'windows', link: 'wifi_direct', trafficKbps: 0 },
    { name: 'ThinkPad', os: 'linux', link: 'usb', trafficKbps: 0 },
  ] as const) {
    await tap(words.computers.pair);
    await see(words.pairing.waiting);
    await visit('pairing-waiting');
    const id = await server.computers.add({ ...setup });
    await see(words.pairing.question);
    await visit('pairing');
    await server.computers.act(id, 'confirm');
    await tap(words.computer.approve);
    await see(words.pairing.paired.body);
    await visit('pairing-done');
    await tap(words.common.done);
  }
  await workbench.bench('flip', { usb: 'tethering', battery: 'granted' });
  await loadDemo('typical');
  await see(words.home.state.active);
}

/** Every screen and sheet of a phone in use, from Home and back to it. */
export async function tourScreens(
  { phone, tap, tab, see }: DrivenWorkbench,
  language: Language,
  visit: Visit,
) {
  const words = translations[language];
  const row = (title: string) => phone.getByRole('button', { name: title }).first().click();
  const back = () => tap(words.common.back);
  async function sheet(name: string, opener: string) {
    await row(opener);
    const close = phone.getByRole('dialog').getByRole('button', { name: words.common.close });
    await close.click({ trial: true });
    await visit(name);
    await close.click();
    await close.waitFor({ state: 'detached' });
  }

  await visit('home');
  await sheet('group', words.transport.wifi_direct);
  await sheet('usb', `${words.transport.usb}:`);

  await tab(words.computers.title);
  await visit('computers');
  await row('Studio PC');
  await see(words.computer.history);
  await visit('computer');
  await sheet('speed-limit', words.computer.speedLimitKbps.title);
  await back();

  await tab(words.usage.title);
  await visit('usage');

  await tab(words.settings.title);
  await visit('settings');
  await sheet('transport', words.settings.transportPref.title);
  for (const screen of ['limits', 'routing', 'dns', 'privacy', 'about'] as const) {
    await row(words[screen].title);
    await visit(screen);
    if (screen === 'routing') await sheet('rule', words.routing.exclude.add);
    if (screen === 'dns') {
      await phone.getByRole('radio', { name: words.dns.mode.custom.title }).click();
      await visit('dns-custom');
      await phone.getByRole('radio', { name: words.dns.mode.carrier.title }).click();
    }
    if (screen === 'about') {
      await row(words.about.licences);
      await visit('licences');
      await back();
    }
    await back();
  }
  await tab(words.home.title);
}
