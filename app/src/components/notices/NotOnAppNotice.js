import { t } from '../../utils/i18n';
import { Notice } from '../common';

// For the desk and the doctor, wherever they write to or change something for such a family.
export const NotOnAppNotice = props => (
  <Notice
    tone="caution"
    icon="phonelink-off"
    title={t('This family is not on the app')}
    {...props}
  />
);
