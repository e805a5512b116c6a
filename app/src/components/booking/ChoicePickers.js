import { msg } from '../../../../rules/text.js';
import { clinicPlace } from '../../../../rules/words.js';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { t } from '../../utils/i18n';
import { sitesOf } from '../../utils/sites';
import { purposeDisplay } from '../../utils/slotDisplay';
import { IconCircle } from '../common';
import { ChoiceCard, ChoiceList } from './ChoiceCard';

const PURPOSE_MEANINGS = {
  sick: msg('A fever, pain, an injury, or another new problem'),
  checkup: msg('A routine visit, a vaccination or a form'),
};

export function PurposePicker({ chosen, onChoose }) {
  return (
    <ChoiceList label={t('Purpose')}>
      {Object.entries(purposeDisplay()).map(([purpose, { icon, label }]) => (
        <ChoiceCard
          key={purpose}
          left={<IconCircle name={icon} />}
          title={label}
          subtitle={t(PURPOSE_MEANINGS[purpose])}
          selected={purpose === chosen}
          onPress={() => onChoose(purpose)}
        />
      ))}
    </ChoiceList>
  );
}

export function TypePicker({ types, type: chosen, doctor, clinic, startsAt, onChoose }) {
  // The time decides the site.
  const sites = startsAt ? [clinic] : sitesOf(doctor);
  const meanings = {
    clinic: sites.map(site => clinicPlace(site.name, site.address)).join('\n'),
    remote: t('Talk by audio and text, in this app'),
    video: t('A live video call, in this app'),
  };
  return (
    <ChoiceList label={t('Type of visit')}>
      {Object.entries(TYPE_DISPLAY)
        .filter(([type]) => types.includes(type))
        .map(([type, { icon, label }]) => (
          <ChoiceCard
            key={type}
            left={<IconCircle name={icon} />}
            title={label}
            subtitle={meanings[type]}
            selected={type === chosen}
            onPress={() => onChoose(type)}
          />
        ))}
    </ChoiceList>
  );
}
