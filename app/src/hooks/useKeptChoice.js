import { useNavigation, useRoute } from '@react-navigation/native';

// Like useState for one of `values`, but held in the screen's address, so that a reload keeps it.
export function useKeptChoice(param, values) {
  const navigation = useNavigation();
  const kept = useRoute().params?.[param];
  return [
    values.includes(kept) ? kept : values[0],
    value => navigation.setParams({ [param]: value }),
  ];
}
