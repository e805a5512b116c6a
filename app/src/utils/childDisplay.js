export const SEX_LABELS = { f: 'Female', m: 'Male', other: 'Other' };

// "Sex: Female · Blood group: O+"
export const formatSexAndBloodGroup = ({ sex, bloodGroup }) =>
  `Sex: ${SEX_LABELS[sex] ?? 'not known'} · Blood group: ${bloodGroup ?? 'not known'}`;
