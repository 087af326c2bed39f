import { useState, type FormEvent } from 'react';
import type { Transport } from '../../../src/types/engine';
import type { ComputerAction, ComputerReport, ComputerSetup } from '../messages';
import type { Bench } from './Bench';
import Choice from './Choice';

const SYSTEMS = { linux: 'Linux', windows: 'Windows' };
const LINKS = { wifi_direct: 'Wi-Fi Direct', usb: 'USB' };
const TRAFFIC: Record<string, string> = {
  0: 'Idle',
  300: 'A call',
  4000: 'Browsing',
  40000: 'A download',
};

const ComputerCard = ({ bench, computer }: { bench: Bench; computer: ComputerReport }) => {
  const { id, name, status, sentences } = computer;
  const change = (changes: Partial<ComputerSetup>) =>
    bench.send({ order: 'changeComputer', id, changes });
  const button = (action: ComputerAction, label: string, className?: string) => (
    <button className={className} onClick={() => bench.send({ order: 'act', id, action })}>
      {label}
    </button>
  );

  if (status.pairing && 'code' in status.pairing)
    return (
      <article aria-label={name}>
        <h3>{name}</h3>
        <output aria-label="Pairing code">{status.pairing.code}</output>
        {status.pairing.step === 'approve' ? (
          <p>Now approve it on the phone.</p>
        ) : (
          <div className="row">
            {button('confirm', 'The codes match', 'main')}
            {button('deny', 'They differ')}
          </div>
        )}
      </article>
    );

  const isOff = status.connection.state === 'off';
  return (
    <article aria-label={name}>
      <h3>{name}</h3>
      <p role="status">{sentences.join(' ')}</p>
      <div className="row">
        <Choice
          label="Link"
          options={{ ...LINKS, none: 'Out of reach' }}
          value={computer.link ?? 'none'}
          onChange={(link) => change({ link: link === 'none' ? null : link })}
        />
        <Choice
          label="Traffic"
          options={TRAFFIC}
          value={String(computer.trafficKbps)}
          onChange={(kbps) => change({ trafficKbps: Number(kbps) })}
        />
      </div>
      <div className="row">
        {status.phones.length > 0 &&
          (isOff ? button('connect', 'Connect') : button('disconnect', 'Disconnect'))}
        {status.connection.state === 'connected'
          ? button('lookUp', 'Look up a name')
          : button('pair', 'Pair')}
        {button('remove', 'Remove')}
      </div>
    </article>
  );
};

const ComputersSection = ({ bench }: { bench: Bench }) => {
  const [name, setName] = useState('');
  const [os, setOs] = useState<ComputerSetup['os']>('linux');
  const [link, setLink] = useState<Transport>('wifi_direct');
  const suggested = `Laptop ${bench.computers.length + 1}`;

  const add = (event: FormEvent) => {
    event.preventDefault();
    bench.send({
      order: 'addComputer',
      setup: { name: name.trim() || suggested, os, link, trafficKbps: 4000 },
    });
    setName('');
  };

  return (
    <section aria-label="Computers">
      <h2>Computers</h2>
      <form className="row" onSubmit={add}>
        <input
          aria-label="Name"
          placeholder={suggested}
          maxLength={40}
          value={name}
          onChange={({ target }) => setName(target.value)}
        />
        <Choice label="System" options={SYSTEMS} value={os} onChange={setOs} />
        <Choice label="Over" options={LINKS} value={link} onChange={setLink} />
        <button className="main">Add computer</button>
      </form>
      {bench.computers.map((computer) => (
        <ComputerCard key={computer.id} bench={bench} computer={computer} />
      ))}
    </section>
  );
};

export default ComputersSection;
