import { t } from '../../utils/i18n';
import { confirm } from '../common';

// `count` is the doctor's upcoming visits, or null if that is not known.
export const confirmSwitchOff = ({ fullName: doctor }, count) =>
  confirm({
    title: t("Turn off {{doctor}}'s account?", { doctor }),
    message:
      count === null
        ? t('Any visits that this doctor has will need rescheduling. Their families will be told.')
        : t(
            'This doctor has {{count}} visits that will need rescheduling. Their families will be told.',
            {
              count,
              defaultValue_one:
                'This doctor has 1 visit that will need rescheduling. The family will be told.',
            },
          ),
    confirmLabel: t('Turn off'),
    danger: true,
  });
