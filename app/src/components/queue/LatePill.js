import { StatusPill } from '../common';

export function LatePill({ minutes }) {
  if (!minutes) return null;
  return <StatusPill label={`${minutes} min behind`} tone="caution" icon="hourglass-top" />;
}
