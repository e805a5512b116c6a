import { useTakeOffer } from '../../hooks/booking/useTakeOffer';
import { Button } from '../common';

export function TakeOfferButton({ notice, className }) {
  const { run, busy } = useTakeOffer(notice);
  return <Button pill label="Take this time" {...{ busy, className }} onPress={run} />;
}
