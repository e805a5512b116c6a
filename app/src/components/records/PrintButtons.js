import { useChild } from '../../hooks/children/useChildren';
import { usePrintRecord, usePrintVaccinations } from '../../hooks/records/usePrint';
import { t } from '../../utils/i18n';
import { Button } from '../common';

export function PrintRecord({ record, ...button }) {
  const child = useChild(record.childId).data;
  const { run, busy } = usePrintRecord();
  return (
    <Button
      {...button}
      icon="print"
      label={t('Print or save as PDF')}
      disabled={!child}
      busy={busy}
      onPress={() => run({ record, child })}
    />
  );
}

export function PrintVaccinations({ childId }) {
  const child = useChild(childId).data;
  const { run, busy } = usePrintVaccinations();
  return (
    <Button
      pill
      variant="secondary"
      icon="print"
      label={t('Print or save all as PDF')}
      disabled={!child}
      busy={busy}
      onPress={() => run(child)}
    />
  );
}
