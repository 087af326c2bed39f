import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveSettings, useSettings } from '../../hooks';
import { useAction } from '../../hooks/useAction';
import type { IconName } from '../ui/Icon';
import OptionList from '../ui/OptionList';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';

interface ChoiceSettingProps {
  name: 'transportPref' | 'band' | 'theme' | 'language';
  icon: IconName;
}

const ChoiceSetting = ({ name, icon }: ChoiceSettingProps) => {
  const { t } = useTranslation();
  const chosen: string = useSettings()[name];
  const save = useAction(useSaveSettings());
  const [open, setOpen] = useState(false);
  const title = t(`settings.${name}.title`);
  const words: Record<string, { title: string }> = t(`settings.${name}.options`, {
    returnObjects: true,
  });
  const options = Object.entries(words).map(([value, option]) => ({ value, ...option }));

  return (
    <>
      <Row icon={icon} title={title} detail={words[chosen].title} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClosed={() => setOpen(false)}>
          {(close) => (
            <OptionList
              label={title}
              options={options}
              value={chosen}
              onChange={async (value) => (await save({ [name]: value })) && close()}
            />
          )}
        </Sheet>
      )}
    </>
  );
};

export default ChoiceSetting;
