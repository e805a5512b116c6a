// "1 day", "2,000 rows". Most counts are small, and spare a browser from loading Intl's numbers.
export const counted = (count, thing) =>
  `${count < 1000 ? count : count.toLocaleString('en-US')} ${thing}${count === 1 ? '' : 's'}`;

export const clinicPlace = (name, address) => [name, address].filter(Boolean).join(', ');
