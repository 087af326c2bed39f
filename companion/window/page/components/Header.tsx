import { mark } from '../../../../src/styles/mark';
import { LANGUAGES, pickLanguage, type Language } from '../../../localization';
import { usePage } from '../context';
import { STRINGS } from '../strings';
import Icon from './Icon';

interface HeaderProps {
  computerName?: string;
  language: Language;
  onLanguage(language: Language): void;
}

const Header = ({ computerName, language, onLanguage }: HeaderProps) => {
  const { t } = usePage();
  return (
    <header>
      <div className="column">
        <svg viewBox={`0 0 ${mark.grid} ${mark.grid}`} className="mark" aria-hidden>
          <path d={mark.bollard} stroke="none" />
          <path d={mark.line + mark.ring} fill="none" strokeWidth={mark.strokeWidth} />
        </svg>
        <span className="title">Towline</span>
        <bdi className="computer small secondary">{computerName}</bdi>
        <label className="language small">
          <Icon name="language" />
          <select
            aria-label={t('window.language')}
            value={language}
            onChange={({ target }) => onLanguage(pickLanguage([target.value]))}
          >
            {LANGUAGES.map((code) => (
              <option key={code} value={code} lang={code}>
                {STRINGS[code].languageName}
              </option>
            ))}
          </select>
        </label>
      </div>
    </header>
  );
};

export default Header;
