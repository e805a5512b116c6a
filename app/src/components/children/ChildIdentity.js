import { useAge } from '../../hooks/children/useAge';
import { formatDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { MediaRow, Text } from '../common';
import { ChildAvatar } from './ChildAvatar';

// The name is never cut short: twins may differ only at its end. `children` go under the age.
export function ChildIdentity({ child, size, hidesName, className, children }) {
  const age = useAge(child.dateOfBirth);
  const { chartNumber } = child;
  return (
    <MediaRow picture={<ChildAvatar child={child} size={size} />} className={className}>
      {hidesName ? null : <Text variant="strong">{child.fullName}</Text>}
      <Text variant="quiet">
        {t('{{age}} · born {{date}}', { age, date: formatDate(child.dateOfBirth) })}
      </Text>
      {chartNumber ? (
        <Text variant="quiet">{t('Chart {{chartNumber}}', { chartNumber })}</Text>
      ) : null}
      {children}
    </MediaRow>
  );
}
