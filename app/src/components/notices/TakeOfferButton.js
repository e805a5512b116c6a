import { useTakeOffer } from '../../hooks/booking/useTakeOffer';
import { t } from '../../utils/i18n';
import { Button } from '../common';

export function TakeOfferButton({ notice, className }) {
  const { run, busy } = useTakeOffer(notice);
  return <Button pill label={t('Take this time')} {...{ busy, className }} onPress={run} />;
}
