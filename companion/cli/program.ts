import { Command, Option } from 'commander';
import { version } from '../../package.json';
import { LANGUAGES } from '../localization';
import { connect, disconnect } from './commands/connect';
import { doctor } from './commands/doctor';
import { pair } from './commands/pair';
import { forget, join, search } from './commands/phones';
import { cleanUp, runService, setService } from './commands/service';
import { status } from './commands/status';
import { showWindow } from './commands/window';
import type { Context } from './context';

/** A name or a fingerprint works without quotes. */
const phrase = (words: string[]) => words.join(' ') || undefined;

/** Runs the command that `args` name, and gives its exit status if it has one. */
export async function runProgram(context: Context, args: string[]): Promise<number | void> {
  const { t } = context;
  let result: Promise<number | void> | undefined;
  const start = (work: typeof result) => void (result = work);

  const program = new Command('towline')
    .description(t('cli.help.about'))
    .version(version, '-V, --version', t('cli.help.version'))
    .helpOption('-h, --help', t('cli.help.help'))
    .helpCommand('help [command]', t('cli.help.help'))
    .addOption(new Option('--language <code>', t('cli.help.language')).choices(LANGUAGES))
    .configureHelp({
      styleTitle: (title) => t(`cli.help.title.${title.slice(0, -1)}`, title),
      optionDescription: (option) => option.description,
    })
    .showHelpAfterError(t('cli.help.hint'))
    .exitOverride()
    .addHelpText('after', `\n${t('cli.help.examples')}`);
  const command = (usage: string, parent = program) =>
    parent.command(usage).description(t(`cli.help.command.${usage.split(' ')[0]}`));

  command('window').action(() => start(showWindow(context)));
  command('pair [address]')
    .option('--name <name>', t('cli.help.name'))
    .action((address, { name }) => start(pair(context, { address, name })));
  command('connect [phone...]')
    .option('--wait', t('cli.help.wait'))
    .option('--no-wait', t('cli.help.noWait'))
    .action((words, { wait }) => start(connect(context, { phone: phrase(words), wait })));
  command('disconnect').action(() => start(disconnect(context)));
  command('status')
    .option('--json', t('cli.help.json'))
    .action((options) => start(status(context, options)));
  command('search').action(() => start(search(context)));
  command('join [network]').action((name) => start(join(context, name)));
  command('forget [phone...]').action((words) => start(forget(context, phrase(words))));
  command('doctor').action(() => start(doctor(context)));

  const service = command('service');
  command('enable', service).action(() => start(setService(context, true)));
  command('disable', service).action(() => start(setService(context, false)));
  command('run', service).action(() => start(runService(context)));
  command('clean-up', service).action(() => start(cleanUp(context)));

  program.parse(args, { from: 'user' });
  return result;
}
