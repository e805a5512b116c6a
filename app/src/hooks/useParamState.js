import { useNavigation, useRoute } from '@react-navigation/native';

// Like useState, but stored in a route param, so that it survives a reload. Anything not in
// `values` reads as `values[0]`.
export function useParamState(param, values) {
  const navigation = useNavigation();
  const current = useRoute().params?.[param];
  return [
    values.includes(current) ? current : values[0],
    value => navigation.setParams({ [param]: value }),
  ];
}
