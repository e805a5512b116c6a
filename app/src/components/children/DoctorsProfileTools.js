import { useState } from 'react';
import { View } from 'react-native';
import { useListHistory } from '../../hooks/children/useCareLists';
import { t } from '../../utils/i18n';
import { Button } from '../common';
import { CareListsSheet } from './CareListsSheet';
import { isOverruled, ListHistory } from './ListHistory';
import { PaperworkSheet } from './PaperworkSheets';

const LATEST_CHANGES = 3;

// Under a chart's care facts: their latest changes, and the way to the rest of the profile.
export function DoctorsProfileTools({ child }) {
  const [sheet, setSheet] = useState(null);
  const history = useListHistory(child.id).data ?? [];
  const onClose = () => setSheet(null);
  return (
    <>
      <ListHistory
        entries={history.filter((entry, index) => index < LATEST_CHANGES || isOverruled(entry))}
      />
      <View className="-m-2 flex-row flex-wrap">
        <Button
          variant="link"
          icon="edit"
          label={t('Edit allergies and medications')}
          onPress={() => setSheet('lists')}
        />
        <Button
          variant="link"
          icon="local-pharmacy"
          label={t('Pharmacy, insurance and address')}
          onPress={() => setSheet('paperwork')}
        />
      </View>
      {sheet === 'lists' ? <CareListsSheet {...{ child, history, onClose }} /> : null}
      {sheet === 'paperwork' ? <PaperworkSheet {...{ child, onClose }} /> : null}
    </>
  );
}
